import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  action?: ReactNode;
}

export function SectionTitle({
  title,
  icon,
  tone = 'primary',
  action,
}: SectionTitleProps): ReactElement {
  return (
    <Row>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });

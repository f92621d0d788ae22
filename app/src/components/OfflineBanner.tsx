import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { space } from '@/constants';
import { commonMessages, makeStyles, useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const text = useMessages(commonMessages);
  if (useOnline()) return null;
  return (
    <Row role="alert" justify="center" style={[styles.banner, style]}>
      <Icon name="cloud-offline" size={16} tone="onAccent" />
      <Text variant="label" tone="onAccent">
        {text.offline}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: { paddingVertical: 6, paddingHorizontal: space.lg, backgroundColor: colors.warning },
}));

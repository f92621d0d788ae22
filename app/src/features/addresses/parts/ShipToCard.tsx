import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, SectionTitle } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { messages } from '../messages';

interface ShipToCardProps {
  children: ReactNode;
  /** Given, the card has a Change button. */
  onChange?: () => void;
  disabled?: boolean;
}

export function ShipToCard({ children, onChange, disabled }: ShipToCardProps): ReactElement {
  const text = useMessages(messages);
  const change = onChange && (
    <Button
      compact
      variant="plain"
      label={text.change}
      aria-label={text.changeAddress}
      disabled={disabled}
      onPress={onChange}
      style={styles.change}
    />
  );
  return (
    <Card>
      <SectionTitle icon="location-outline" title={text.shipTo} action={change} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ change: { marginVertical: -space.md, marginRight: -space.sm } });

import type { PayoutAccount } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Card, Column, IconDisc, Row, Tag, Text } from '@/components';
import { useMessages } from '@/context';
import { payoutMessages } from './messages';

interface AccountCardProps {
  account: PayoutAccount;
  onChange: () => void;
}

export function AccountCard({ account, onChange }: AccountCardProps): ReactElement {
  const text = useMessages(payoutMessages);
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="label" tone="muted">
          {text.account}
        </Text>
        {account.verified ? (
          <Tag tone="primary" icon="shield-checkmark" label={text.verified} />
        ) : (
          <Tag tone="warning" icon="hourglass" label={text.unverified} />
        )}
      </Row>
      <Row gap="md">
        <IconDisc name="business" tone="info" />
        <Column grow gap="none">
          <Text variant="section">{account.accountMasked}</Text>
          <Text variant="secondary" tone="muted">
            {account.bankName} · {account.holderName}
          </Text>
        </Column>
      </Row>
      <Text variant="secondary" tone="muted">
        {account.verified ? text.verifiedHint : text.unverifiedHint}
      </Text>
      <Button compact variant="outlined" label={text.changeAccount} onPress={onChange} />
    </Card>
  );
}

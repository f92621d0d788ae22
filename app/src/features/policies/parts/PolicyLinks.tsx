import { api, NOT_PUBLISHED, POLICY_TITLES, type PolicyKind } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Column, QueryView, Row, Sheet, Text } from '@/components';
import { useLocalize } from '@/context';
import { useApiQuery } from '@/services/api';

export function PolicyLinks(): ReactElement {
  const localize = useLocalize();
  const [open, setOpen] = useState<PolicyKind>();
  return (
    <>
      <Row wrap gap="none" justify="center">
        {(Object.keys(POLICY_TITLES) as PolicyKind[]).map((kind) => (
          <Button
            key={kind}
            compact
            variant="plain"
            tone="info"
            label={localize(POLICY_TITLES[kind])}
            onPress={() => setOpen(kind)}
          />
        ))}
      </Row>
      {open && (
        <Sheet visible title={localize(POLICY_TITLES[open])} onClose={() => setOpen(undefined)}>
          <PolicyText kind={open} />
        </Sheet>
      )}
    </>
  );
}

function PolicyText({ kind }: { kind: PolicyKind }): ReactElement {
  const localize = useLocalize();
  return (
    <QueryView query={useApiQuery(api.getPolicies)}>
      {(policies) => (
        // Focusable, so that a keyboard can scroll it.
        <Column tabIndex={0}>
          <Text selectable variant="secondary">
            {policies[kind] || localize(NOT_PUBLISHED)}
          </Text>
        </Column>
      )}
    </QueryView>
  );
}

import type { ReactElement } from 'react';
import { Column, Text } from '@/components';
import { useMessages } from '@/context';
import { useMarketplace } from '../hooks/useMarketplace';
import { messages } from '../messages';
import { PolicyLinks } from './PolicyLinks';

/** What signing in agrees to, once the operator has published it. */
export function SignInAgreement(): ReactElement {
  const text = useMessages(messages);
  const { policyVersion, supportContact } = useMarketplace() ?? {};
  return (
    <>
      {policyVersion ? (
        <Column gap="none">
          <Text variant="secondary" tone="muted" align="center">
            {text.byContinuing}
          </Text>
          <PolicyLinks />
        </Column>
      ) : null}
      {supportContact ? (
        <Text selectable variant="caption" tone="muted" align="center">
          {text.support(supportContact)}
        </Text>
      ) : null}
    </>
  );
}

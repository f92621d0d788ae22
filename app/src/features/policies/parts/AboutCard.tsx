import { factsOf } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Card, SectionTitle } from '@/components';
import { useMessages } from '@/context';
import { useMarketplace } from '../hooks/useMarketplace';
import { messages } from '../messages';
import { Facts } from './Facts';
import { PolicyLinks } from './PolicyLinks';

export function AboutCard(): ReactElement {
  const text = useMessages(messages);
  const marketplace = useMarketplace();
  return (
    <Card>
      <SectionTitle icon="information-circle" title={text.about} />
      <Facts facts={factsOf(marketplace?.business ?? null, marketplace?.supportContact)} />
      <PolicyLinks />
    </Card>
  );
}

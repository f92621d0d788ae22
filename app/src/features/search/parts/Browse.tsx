import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, PagedList, SectionTitle } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useApiList } from '@/services/api';
import { messages } from '../messages';
import { CreatorRail } from './CreatorRail';
import { History } from './History';
import { Result } from './Result';

/** What Search shows before anything is typed. */
export function Browse({ onPick }: { onPick: (query: string) => void }): ReactElement {
  const text = useMessages(messages);
  const products = useApiList(api.listProducts);
  return (
    <PagedList
      query={products}
      columns={2}
      header={
        <Column gap="lg" style={styles.header}>
          <History onPick={onPick} />
          <CreatorRail />
          <SectionTitle icon="sparkles" title={text.newProducts} />
        </Column>
      }
      renderItem={(product) => <Result result={product} />}
      empty={{ icon: 'bag-handle-outline', title: text.noProducts, message: text.noProductsHint }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg, paddingTop: space.xs } });

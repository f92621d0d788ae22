import { api, limits, type QueryOf, type Workload } from '@bogosa/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Notice,
  PagedList,
  Row,
  SearchField,
  SectionTitle,
  Text,
  useSearchText,
} from '@/components';
import { space } from '@/constants';
import { useFormats, useMessages } from '@/context';
import { OrderCard, useWorkload } from '@/features/orders';
import { useAppNavigation } from '@/navigation';
import { useApiList } from '@/services/api';
import { messages } from '../messages';
import { shippingMessages } from './messages';

interface SalesProps {
  which: QueryOf<typeof api.listSales>;
  empty: { title: string; message: string };
  /** Under the search box, until something is searched for. */
  children?: ReactNode;
}

function Sales({ which, empty, children }: SalesProps): ReactElement {
  const text = useMessages(shippingMessages);
  const { typed, query: q, type, flush } = useSearchText();
  const sales = useApiList(
    api.listSales,
    { query: { ...which, ...(q && { q }) } },
    { persist: !q },
  );
  const { refetch } = useWorkload();
  return (
    <PagedList
      query={sales}
      onRefresh={refetch}
      header={
        typed || sales.data?.length !== 0 ? (
          <Column gap="md" style={styles.header}>
            <SearchField
              label={text.search}
              maxLength={limits.search.query}
              value={typed}
              onChangeText={type}
              onSubmitEditing={flush}
            />
            {!typed && children}
          </Column>
        ) : undefined
      }
      renderItem={(order) => <OrderCard kind="sale" order={order} />}
      empty={
        q
          ? { icon: 'search', title: text.noMatch, message: text.noMatchHint }
          : { icon: 'cube-outline', ...empty }
      }
    />
  );
}

const FIRST_UNITS = 4;

function UnitsToPack({ units }: Pick<Workload, 'units'>): ReactElement {
  const text = useMessages(shippingMessages);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? units : units.slice(0, FIRST_UNITS);
  return (
    <Card>
      <SectionTitle icon="cube-outline" title={text.unitsToPack} />
      <Column role="list" gap="xs">
        {shown.map(({ productId, title, option, qty }) => (
          <Row key={`${productId} ${option}`} role="listitem">
            <Column grow>
              <Text variant="secondary">{[title, option].filter(Boolean).join(' · ')}</Text>
            </Column>
            <Text variant="strong">{formats.number(qty)}</Text>
          </Row>
        ))}
      </Column>
      {shown.length < units.length && (
        <Button
          compact
          variant="plain"
          label={text.showAll(units.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Button
        variant="outlined"
        icon="grid-outline"
        label={text.title}
        onPress={() => navigation.navigate('ShipBySheet')}
      />
    </Card>
  );
}

export function ToShipList(): ReactElement {
  const text = useMessages(messages);
  const { late: describeLate } = useMessages(shippingMessages);
  const { late = 0, units = [] } = useWorkload().data ?? {};
  return (
    <Sales
      which={{ status: 'paid', sort: 'oldest' }}
      empty={{ title: text.nothingToShip, message: text.salesHint }}
    >
      <Notice tone="warning" message={late > 0 ? describeLate(late) : undefined} />
      {units.length > 0 && <UnitsToPack units={units} />}
    </Sales>
  );
}

export function ClaimedList(): ReactElement {
  const text = useMessages(shippingMessages);
  return (
    <Sales
      which={{ claimed: true, sort: 'oldest' }}
      empty={{ title: text.noClaims, message: text.noClaimsHint }}
    />
  );
}

export function AllSalesList(): ReactElement {
  const text = useMessages(messages);
  return <Sales which={{}} empty={{ title: text.noSales, message: text.salesHint }} />;
}

const styles = StyleSheet.create({ header: { paddingHorizontal: space.lg, paddingTop: space.lg } });

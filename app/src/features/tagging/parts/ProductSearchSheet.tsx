import { api, limits, PRODUCT_SORTS } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Icon,
  Notice,
  PagedList,
  SearchField,
  Segmented,
  Sheet,
  Touchable,
  useSearchText,
} from '@/components';
import { space } from '@/constants';
import { commonMessages, useMessages } from '@/context';
import { ReadingNotice, reinterpretationOf } from '@/features/search';
import { useApiList } from '@/services/api';
import { useTagging, type TagsProps } from '../hooks/useTagging';
import { messages } from '../messages';
import { Offer } from './Offer';

const SORTS = ['newest', ...PRODUCT_SORTS] as const;

export function ProductSearchSheet({
  onClose,
  ...tags
}: TagsProps & { onClose: () => void }): ReactElement {
  const text = useMessages(messages);
  const { done } = useMessages(commonMessages);
  const { isTagged, toggle, refusal } = useTagging(tags);
  const { typed, query, type } = useSearchText();
  const [sort, setSort] = useState<(typeof SORTS)[number]>('newest');
  const input = { query: { q: query || undefined, sort: sort === 'newest' ? undefined : sort } };
  const products = useApiList(api.listProducts, input);
  const empty = query
    ? { title: text.noMatch, message: text.noMatchHint }
    : { title: text.noProducts, message: text.noProductsHint };

  return (
    <Sheet
      visible
      scroll={false}
      title={text.count(tags.value.length, limits.video.tags)}
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" message={refusal} />
          <Button label={done} onPress={onClose} />
        </>
      }
    >
      <View style={styles.search}>
        <SearchField
          label={text.search}
          value={typed}
          onChangeText={type}
          maxLength={limits.search.query}
        />
        <Segmented
          label={text.sortBy}
          options={SORTS.map((value) => ({ value, label: text.sorts[value] }))}
          value={sort}
          onChange={setSort}
        />
      </View>
      <PagedList
        key={sort}
        query={products}
        header={<ReadingNotice reinterpreted={reinterpretationOf(api.listProducts, input)} />}
        empty={{ icon: 'pricetags-outline', ...empty }}
        renderItem={(product) => (
          <Touchable
            role="checkbox"
            aria-checked={isTagged(product)}
            onPress={() => toggle(product)}
          >
            <Offer product={product} trailing={<Tick isOn={isTagged(product)} />} />
          </Touchable>
        )}
      />
    </Sheet>
  );
}

function Tick({ isOn }: { isOn: boolean }): ReactElement {
  return isOn ? (
    <Icon name="checkmark-circle" size={28} tone="primary" />
  ) : (
    <Icon name="add-circle-outline" size={28} tone="muted" />
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, gap: space.sm } });

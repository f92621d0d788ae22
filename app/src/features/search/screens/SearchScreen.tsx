import { limits, SEARCH_TYPES } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, Screen, SearchField, UnderlineTabs } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useResults } from '../hooks/useResults';
import { useSearchBox } from '../hooks/useSearchBox';
import { messages } from '../messages';
import { Browse } from '../parts/Browse';
import { ReadingNotice } from '../parts/ReadingNotice';
import { Result } from '../parts/Result';

export function SearchScreen(): ReactElement {
  const text = useMessages(messages);
  const box = useSearchBox();
  const { type, choose, list, reinterpreted } = useResults(box.query);

  return (
    <Screen title={text.title} scroll={false}>
      <View style={styles.field}>
        <SearchField
          label={text.field}
          value={box.typed}
          maxLength={limits.search.query}
          onChangeText={box.type}
          onSubmitEditing={() => box.submit(box.typed)}
        />
      </View>
      {box.query === '' ? (
        <Browse onPick={box.submit} />
      ) : (
        <>
          <UnderlineTabs
            label={text.resultTypes}
            options={SEARCH_TYPES.map((value) => ({ value, label: text.types[value] }))}
            value={type}
            onChange={choose}
          />
          <PagedList
            key={`${type} ${box.query}`}
            query={list}
            columns={type === 'creators' ? 1 : 2}
            renderItem={(result) => (
              <Result result={result} onOpen={() => box.remember(box.query)} />
            )}
            header={<ReadingNotice reinterpreted={reinterpreted} />}
            empty={{ icon: 'search', title: text.nothingFor(box.query), message: text.nothingHint }}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});

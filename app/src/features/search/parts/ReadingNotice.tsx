import { describeReinterpretation, type Reinterpretation } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components';
import { space } from '@/constants';
import { useLocalize } from '@/context';

/** Says so when the results are not for the query as it was typed. */
export function ReadingNotice({
  reinterpreted,
}: {
  reinterpreted?: Reinterpretation;
}): ReactElement | null {
  const localize = useLocalize();
  if (!reinterpreted) return null;
  return (
    <View role="status" style={styles.notice}>
      <Notice icon="search" message={localize(describeReinterpretation(reinterpreted))} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: space.lg, paddingTop: space.md } });

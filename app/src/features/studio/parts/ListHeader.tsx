import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components';
import { space } from '@/constants';

/** Gives what stands above a `PagedList` the gutter of its rows. */
export function ListHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <Column gap="lg" style={styles.header}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ header: { padding: space.lg, paddingBottom: 0 } });

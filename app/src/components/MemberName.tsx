import type { UserSummary } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { nameOf } from '@/context';
import { Row } from './Stack';
import { Text } from './Text';

interface MemberNameProps {
  member: UserSummary;
  variant: 'label' | 'caption';
}

/** Anyone can copy a display name, so the handle stays in view however long the name is. */
export function MemberName({ member, variant }: MemberNameProps): ReactElement {
  const name = nameOf(member);
  return (
    <Row gap="xs" style={styles.shrink}>
      {name !== member.handle && (
        <Text variant={variant} weight="600" numberOfLines={1} style={styles.shrink}>
          {name}
        </Text>
      )}
      <Text variant="caption" tone="muted" numberOfLines={1} style={styles.handle}>
        @{member.handle}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  handle: { flexShrink: 0, maxWidth: '100%' },
});

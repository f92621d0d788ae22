import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Avatar, Column, SectionTitle, Text, Touchable } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useApiList } from '@/services/api';
import { messages } from '../messages';

export function CreatorRail(): ReactElement | null {
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const { data } = useApiList(api.search, { query: { type: 'creators' } });
  const creators = data?.filter((result) => 'handle' in result);
  if (!creators?.length) return null;
  return (
    <Column>
      <SectionTitle icon="people" title={text.newCreators} />
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={creators}
        renderItem={({ item: creator }) => (
          <Touchable
            onPress={() => navigation.navigate('Member', { id: creator.id })}
            style={styles.creator}
          >
            <Avatar user={creator} size={64} />
            <Text variant="caption" weight="600" align="center" numberOfLines={2}>
              {creator.displayName}
            </Text>
          </Touchable>
        )}
        style={styles.rail}
        contentContainerStyle={styles.creators}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  rail: { marginHorizontal: -space.lg },
  creators: { paddingHorizontal: space.md, gap: space.xs },
  creator: { width: 76, alignItems: 'center', gap: space.xs },
});

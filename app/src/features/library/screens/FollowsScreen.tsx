import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Avatar, ListRow, PagedList, RowGroup, Screen, UnderlineTabs } from '@/components';
import { space } from '@/constants';
import { nameOf, useMessages } from '@/context';
import type { ScreenProps } from '@/navigation';
import { useApiList } from '@/services/api';
import { messages } from '../messages';

const SIDES = ['followers', 'following'] as const;

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>): ReactElement {
  const text = useMessages(messages);
  const side = route.params.side === 'following' ? 'following' : 'followers';
  const list = side === 'following' ? api.listFollowing : api.listFollowers;
  const members = useApiList(list, { params: { id: route.params.id } }, { staleTime: 0 });
  return (
    <Screen title={text.follows} scroll={false}>
      <UnderlineTabs
        label={text.follows}
        options={SIDES.map((value) => ({ value, label: text.sides[value] }))}
        value={side}
        onChange={(chosen) => navigation.setParams({ side: chosen })}
      />
      <PagedList
        key={side}
        query={members}
        gap={space.sm}
        renderItem={(member) => (
          <RowGroup>
            <ListRow
              leading={<Avatar user={member} size={44} />}
              title={nameOf(member)}
              subtitle={`@${member.handle}`}
              onPress={() => navigation.push('Member', { id: member.id })}
            />
          </RowGroup>
        )}
        empty={{ icon: 'people-outline', title: text.nobody[side] }}
      />
    </Screen>
  );
}

import { api, type UserSummary } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Avatar, Button, ListRow, PagedList, RowGroup, Screen } from '@/components';
import { nameOf, useMessages } from '@/context';
import { useApiList } from '@/services/api';
import { useBlocking } from '../hooks/useBlocking';
import { messages } from '../messages';

export function BlockedMembersScreen(): ReactElement {
  const text = useMessages(messages);
  const blocked = useApiList(api.listBlocked);
  return (
    <Screen title={text.blockedMembers} scroll={false}>
      <PagedList
        query={blocked}
        renderItem={(member) => <BlockedMember member={member} />}
        empty={{
          icon: 'shield-checkmark-outline',
          title: text.noneBlocked,
          message: text.noneBlockedHint,
        }}
      />
    </Screen>
  );
}

function BlockedMember({ member }: { member: UserSummary }): ReactElement {
  const text = useMessages(messages);
  const { unblock, isPending } = useBlocking(member);
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar user={member} />}
        title={nameOf(member)}
        subtitle={`@${member.handle}`}
        trailing={
          <Button
            compact
            variant="outlined"
            label={text.unblock}
            aria-label={text.unblockMember(member.handle)}
            loading={isPending}
            onPress={unblock}
          />
        }
      />
    </RowGroup>
  );
}

import { api, type UserSummary } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '@/components';
import { useMessages } from '@/context';
import { useApiList } from '@/services/api';
import { useBlocking } from '../hooks/useBlocking';
import { messages } from '../messages';
import { UndoRow } from '../parts/UndoRow';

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
    <UndoRow
      member={member}
      label={text.unblock}
      aria-label={text.unblockMember(member.handle)}
      loading={isPending}
      onPress={unblock}
    />
  );
}

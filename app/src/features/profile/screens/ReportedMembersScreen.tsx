import { api, type UserSummary } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '@/components';
import { useMessages } from '@/context';
import { rereadChats } from '@/features/reports';
import { useApiList, useApiMutation } from '@/services/api';
import { messages } from '../messages';
import { UndoRow } from '../parts/UndoRow';

export function ReportedMembersScreen(): ReactElement {
  const text = useMessages(messages);
  return (
    <Screen title={text.reportedMembers} scroll={false}>
      <PagedList
        query={useApiList(api.listReported)}
        renderItem={(member) => <ReportedMember member={member} />}
        empty={{ icon: 'flag-outline', title: text.noneReported, message: text.noneReportedHint }}
      />
    </Screen>
  );
}

function ReportedMember({ member }: { member: UserSummary }): ReactElement {
  const text = useMessages(messages);
  const undoing = useApiMutation(api.undoReport, {
    invalidates: [api.listReported, api.getProfile, api.listComments],
    onSuccess: rereadChats,
  });
  return (
    <UndoRow
      member={member}
      label={text.undo}
      aria-label={text.showMember(member.handle)}
      loading={undoing.isPending}
      onPress={() => undoing.mutate({ params: { id: member.id } })}
    />
  );
}

import type { Profile } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { IconButton, ListRow, Sheet } from '@/components';
import { useMessages } from '@/context';
import { ReportSheet } from '@/features/reports';
import { useBlocking } from '../hooks/useBlocking';
import { messages } from '../messages';

export function MemberMenu({ profile }: { profile: Profile }): ReactElement {
  const text = useMessages(messages);
  const [open, setOpen] = useState<'menu' | 'report'>();
  const { block, unblock } = useBlocking(profile);
  const close = (): void => setOpen(undefined);
  const toggleBlock = async (): Promise<void> => {
    await (profile.isBlocked ? unblock() : block());
    close();
  };

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={text.more} onPress={() => setOpen('menu')} />
      <Sheet padded={false} visible={open === 'menu'} onClose={close} title={`@${profile.handle}`}>
        <ListRow
          icon="ban"
          tone="danger"
          title={profile.isBlocked ? text.unblock : text.block}
          onPress={toggleBlock}
        />
        <ListRow icon="flag" tone="warning" title={text.report} onPress={() => setOpen('report')} />
      </Sheet>
      <ReportSheet
        target={{ type: 'user', id: profile.id }}
        visible={open === 'report'}
        onClose={close}
      />
    </>
  );
}

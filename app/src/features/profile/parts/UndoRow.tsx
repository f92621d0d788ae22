import type { UserSummary } from '@bogosa/contract';
import type { ComponentProps, ReactElement } from 'react';
import { Avatar, Button, ListRow, RowGroup } from '@/components';
import { nameOf } from '@/context';

/** A member who was blocked or reported, and the button that takes that back. */
export function UndoRow({
  member,
  ...button
}: { member: UserSummary } & ComponentProps<typeof Button>): ReactElement {
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar user={member} />}
        title={nameOf(member)}
        subtitle={`@${member.handle}`}
        trailing={<Button compact variant="outlined" {...button} />}
      />
    </RowGroup>
  );
}

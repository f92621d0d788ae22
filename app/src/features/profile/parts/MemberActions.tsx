import type { Profile } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, Notice, Row } from '@/components';
import { useMessages } from '@/context';
import { useStartConversation } from '@/features/chat';
import { useBlocking } from '../hooks/useBlocking';
import { useFollow } from '../hooks/useFollow';
import { messages } from '../messages';

export function MemberActions({ profile }: { profile: Profile }): ReactElement {
  const text = useMessages(messages);
  const setFollowed = useFollow(profile.id);
  const startConversation = useStartConversation();
  const { unblock, isPending } = useBlocking(profile);
  const { isFollowed, isBlocked } = profile;

  if (isBlocked) {
    const undo = (
      <Button
        compact
        variant="plain"
        tone="text"
        label={text.unblock}
        loading={isPending}
        onPress={unblock}
      />
    );
    return <Notice tone="warning" icon="ban" message={text.blockedNotice} action={undo} />;
  }
  return (
    <Row>
      <Button
        grow
        compact
        variant={isFollowed ? 'outlined' : 'filled'}
        icon={isFollowed ? 'checkmark' : 'add'}
        label={isFollowed ? text.following : text.follow}
        onPress={() => setFollowed(!isFollowed)}
      />
      <Button
        grow
        compact
        variant="outlined"
        tone="info"
        icon="chatbubble-outline"
        label={text.message}
        onPress={() => startConversation(profile.id)}
      />
    </Row>
  );
}

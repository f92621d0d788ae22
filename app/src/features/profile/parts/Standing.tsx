import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Notice, toast } from '@/components';
import { space } from '@/constants';
import { useMessages } from '@/context';
import { useMarketplace } from '@/features/policies/startup';
import { openTab } from '@/navigation';
import { invalidate, useApiMutation, useApiQuery } from '@/services/api';
import { useSocketEvent } from '@/services/socket';
import { messages } from '../messages';

/** Tells the member wherever they are that an operator has acted. */
export function StandingListener(): null {
  const text = useMessages(messages);
  useSocketEvent('standing:update', () => {
    void invalidate(api.getStanding, api.getConversation, api.listMemberVideos);
    toast.info(text.standingChanged, {
      detail: text.seeProfile,
      onPress: () => openTab('Profile'),
    });
  });
  return null;
}

/** Why the member is suspended, and why any of their videos was removed. */
export function StandingNotices(): ReactElement | null {
  const text = useMessages(messages);
  const { suspension, removals = [] } = useApiQuery(api.getStanding).data ?? {};
  const supportContact = useMarketplace()?.supportContact;
  const dismissing = useApiMutation(api.dismissRemoval, { invalidates: [api.getStanding] });
  if (!suspension && removals.length === 0) return null;

  const lines = (headline: string, reason: string | null, ...more: string[]): string =>
    [
      headline,
      reason && text.reason(reason),
      ...more,
      supportContact && text.appeal(supportContact),
    ]
      .filter(Boolean)
      .join('\n');
  return (
    <Column gap="sm" style={styles.notices}>
      {suspension && (
        <Notice
          tone="danger"
          icon="ban"
          message={lines(text.suspended, suspension.reason, text.suspendedHint)}
        />
      )}
      {removals.map(({ videoId, caption, reason }) => (
        <Notice
          key={videoId}
          tone="warning"
          message={lines(text.videoRemoved(caption), reason)}
          action={
            <IconButton
              icon="close"
              size={20}
              tone="muted"
              label={text.dismiss}
              onPress={() => dismissing.mutate({ params: { id: videoId } })}
            />
          }
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ notices: { padding: space.lg } });

import { useSocketEvent } from '@/services/socket';
import { dropMessage, refreshInbox } from '../chatCache';
import { flushOutbox } from '../outbox';

/** Keeps the inbox current and the outbox moving, whichever screen is showing. */
export function ChatSync(): null {
  useSocketEvent('message:new', ({ kind }) => {
    if (kind === 'dm') void refreshInbox();
  });
  useSocketEvent('message:remove', dropMessage);
  useSocketEvent('connect', () => {
    void refreshInbox();
    void flushOutbox();
  });
  return null;
}

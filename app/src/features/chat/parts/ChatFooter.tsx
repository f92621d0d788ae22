import { CLOSURE_TEXTS, limits, type Conversation } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { Column, Composer, Notice, useBottomInset } from '@/components';
import { space } from '@/constants';
import { makeStyles, useLocalize, useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { useSocketStatus } from '@/services/socket';
import { useCooldown } from '../hooks/useCooldown';
import { messages } from '../messages';

interface ChatFooterProps {
  conversation: Conversation;
  onSend: (text: string) => void;
  /** Shown above the composer. */
  attachment?: ReactNode;
  /** Shown beside the reason why the conversation is closed. */
  closedAction?: ReactNode;
}

export function ChatFooter({
  conversation,
  onSend,
  attachment,
  closedAction,
}: ChatFooterProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const localize = useLocalize();
  const bottomInset = useBottomInset();
  const online = useOnline();
  const isReconnecting = useSocketStatus() === 'reconnecting' && online;
  const waitSeconds = useCooldown();
  const { id, closure } = conversation;

  return (
    // The bar's colour runs on under the home bar.
    <Column
      gap="sm"
      style={[styles.bar, { marginBottom: -bottomInset, paddingBottom: space.md + bottomInset }]}
    >
      {closure ? (
        <Notice
          icon="lock-closed"
          message={localize(CLOSURE_TEXTS[closure])}
          action={closedAction}
        />
      ) : (
        <>
          {(isReconnecting || waitSeconds > 0) && (
            <Column aria-live="polite">
              {isReconnecting ? (
                <Notice tone="warning" icon="sync" message={text.reconnecting} />
              ) : (
                <Notice icon="hourglass-outline" message={text.slowDown(waitSeconds)} />
              )}
            </Column>
          )}
          {attachment}
          <Composer
            textKey={id}
            label={text.message}
            limit={limits.chat.text}
            waiting={waitSeconds > 0}
            onSend={onSend}
          />
        </>
      )}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));

import { api, SECOND_MS } from '@bogosa/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { Button, Text, toast } from '@/components';
import { useFormats, useMessages } from '@/context';
import { useApiMutation } from '@/services/api';
import { messages } from '../messages';
import { rememberSentCode, resendWaitMs, type SentCode } from '../sentCode';

export function ResendButton({
  sent,
  onResent,
}: {
  sent: SentCode;
  onResent: () => void;
}): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const ticker = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(ticker);
  }, []);

  const resend = useApiMutation(api.requestCode, {
    onSuccess: () => {
      rememberSentCode(sent);
      toast.success(text.resent);
      onResent();
    },
  });

  const waitMs = resendWaitMs(sent, now);
  if (waitMs > 0) {
    return (
      <Text variant="secondary" tone="muted" align="center">
        {text.resendIn(formats.clock(waitMs))}
      </Text>
    );
  }
  return (
    <Button
      compact
      variant="plain"
      tone="info"
      label={text.resend}
      loading={resend.isPending}
      onPress={() => resend.mutate({ body: { contact: sent.contact } })}
    />
  );
}

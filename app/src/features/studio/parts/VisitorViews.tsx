import type { ReactElement } from 'react';
import { Icon, Row, Text } from '@/components';
import { defineMessages, useFormats, useMessages } from '@/context';

const messages = defineMessages({
  en: { visitors: (views: string) => `Views by visitors who weren't signed in: ${views} more` },
  ko: { visitors: (views) => `로그인하지 않은 방문자의 조회 ${views}회는 따로 셌어요` },
});

export function VisitorViews({ count }: { count: number }): ReactElement | null {
  const text = useMessages(messages);
  const { number } = useFormats();
  if (count === 0) return null;
  return (
    <Row gap="xs">
      <Icon name="link" size={14} tone="info" />
      <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
        {text.visitors(number(count))}
      </Text>
    </Row>
  );
}

import type { Trim } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { Column, IconButton, ListRow, Row } from '@/components';
import { useMessages } from '@/context';
import { isTrimmedOut } from '../drafts/draft';
import { formatSeconds } from '../drafts/timeline';
import { messages } from '../messages';

interface SpanRowProps {
  title: string;
  leading?: ReactNode;
  span: Trim;
  lengthMs: number;
  removeLabel: string;
  onEdit: () => void;
  onRemove: () => void;
}

/** A subtitle or a moment, in its list. */
export function SpanRow({
  span,
  lengthMs,
  removeLabel,
  onEdit,
  onRemove,
  ...row
}: SpanRowProps): ReactElement {
  const text = useMessages(messages);
  const times = text.seconds(`${formatSeconds(span.startMs)} – ${formatSeconds(span.endMs)}`);
  return (
    <Row gap="none">
      <Column grow>
        <ListRow
          {...row}
          subtitle={isTrimmedOut(span) ? text.trimmedOut : times}
          tone={span.startMs < lengthMs ? undefined : 'danger'}
          onPress={onEdit}
        />
      </Column>
      <IconButton
        icon="trash-outline"
        size={20}
        tone="muted"
        label={removeLabel}
        onPress={onRemove}
      />
    </Row>
  );
}

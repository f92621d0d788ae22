import type { Trim } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Column, Row } from '@/components';
import { useLocalize, useMessages } from '@/context';
import { messages } from '../messages';
import { SecondsField } from './SecondsField';
import { TimeSlider, type Thumb } from './TimeSlider';

interface SpanFieldsProps {
  lengthMs: number;
  /** Gets the time that is being set, to show its frame. */
  onCue: (ms: number) => void;
}

/** The start and end of the surrounding form's subtitle or moment, dragged or typed. */
export function SpanFields({ lengthMs, onCue }: SpanFieldsProps): ReactElement {
  const text = useMessages(messages);
  const [start, end] = [useTime('startMs', onCue), useTime('endMs', onCue)];
  return (
    <Column gap="xs">
      <TimeSlider
        maxMs={lengthMs}
        thumbs={[
          { ...start, ms: start.ms || 0, label: text.shownFrom },
          { ...end, ms: end.ms || 0, label: text.shownUntil },
        ]}
      />
      <Row gap="md" align="flex-start">
        <SecondsField {...start} label={text.start} />
        <SecondsField {...end} label={text.end} />
      </Row>
    </Column>
  );
}

function useTime(
  name: keyof Trim,
  onCue: SpanFieldsProps['onCue'],
): Omit<Thumb, 'label'> & { error?: string } {
  const localize = useLocalize();
  const { field, fieldState } = useController<Trim>({ name });
  return {
    ms: field.value,
    error: fieldState.error?.message && localize(fieldState.error.message),
    onChange(ms) {
      field.onChange(ms);
      if (!Number.isNaN(ms)) onCue(ms);
    },
  };
}

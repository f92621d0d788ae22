import { limits, subtitleSchema, type Subtitle } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button, closeUnlessUnsaved, Sheet } from '@/components';
import { FormField } from '@/components/FormField';
import { commonMessages, useMessages } from '@/context';
import { playhead } from '../drafts/playhead';
import { messages } from '../messages';
import { SpanFields } from './SpanFields';

interface SubtitleSheetProps {
  line: Subtitle;
  lengthMs: number;
  onSave: (line: Subtitle) => void;
  onClose: () => void;
}

export function SubtitleSheet({
  line,
  lengthMs,
  onSave,
  onClose,
}: SubtitleSheetProps): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const form = useForm<Subtitle>({
    resolver: yupResolver(subtitleSchema),
    defaultValues: { startMs: line.startMs, endMs: line.endMs, text: line.text },
  });
  const { isDirty } = form.formState;
  const save = form.handleSubmit(onSave);

  return (
    <Sheet
      visible
      title={text.subtitle}
      onClose={() => closeUnlessUnsaved(isDirty, onClose)}
      footer={<Button label={common.save} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="text"
        label={text.subtitleText}
        limit={limits.video.subtitleText}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <FormProvider {...form}>
        <SpanFields lengthMs={lengthMs} onCue={playhead.show} />
      </FormProvider>
    </Sheet>
  );
}

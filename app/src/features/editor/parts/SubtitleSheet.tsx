import { limits, subtitleSchema, type Subtitle } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button, closeUnlessUnsaved, FormField, Row, Sheet } from '@/components';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { messages } from '../messages';
import { SecondsField } from './SecondsField';

interface SubtitleSheetProps {
  line: Subtitle;
  onSave: (line: Subtitle) => void;
  onClose: () => void;
}

export function SubtitleSheet({ line, onSave, onClose }: SubtitleSheetProps): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm<Subtitle>({
    resolver: yupResolver(subtitleSchema),
    defaultValues: line,
  });
  const save = handleSubmit(onSave);

  const timeField = (name: 'startMs' | 'endMs', label: string): ReactElement => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <SecondsField
          label={label}
          ms={field.value}
          onChange={field.onChange}
          error={error?.message && localize(error.message)}
        />
      )}
    />
  );

  return (
    <Sheet
      visible
      title={text.subtitle}
      onClose={() => closeUnlessUnsaved(isDirty, onClose)}
      footer={<Button label={common.save} onPress={save} />}
    >
      <FormField
        control={control}
        name="text"
        label={text.subtitleText}
        limit={limits.video.subtitleText}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <Row gap="md" align="flex-start">
        {timeField('startMs', text.start)}
        {timeField('endMs', text.end)}
      </Row>
    </Sheet>
  );
}

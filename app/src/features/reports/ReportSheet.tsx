import { api, limits, text as typedText } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as yup from 'yup';
import { Button, Chip, ChipRow, Column, Notice, Sheet, Text, toast } from '@/components';
import { FormField } from '@/components/FormField';
import { commonMessages, useMessages } from '@/context';
import { errorMessage, useApiMutation } from '@/services/api';
import { useOnline } from '@/services/online';
import { hideReported, type Reported } from './hideReported';
import { messages } from './messages';

interface ReportSheetProps {
  target: Reported;
  visible: boolean;
  onClose: () => void;
}

// The chosen reason and the details share one field on the server.
const DETAILS_LIMIT = limits.report.reason - 100;
const detailsForm = yup.object({ details: typedText(DETAILS_LIMIT).defined() });

export function ReportSheet({ visible, ...props }: ReportSheetProps): ReactElement | null {
  return visible ? <ReportForm key={props.target.id} {...props} /> : null;
}

function ReportForm({ target, onClose }: Omit<ReportSheetProps, 'visible'>): ReactElement {
  const text = useMessages(messages);
  const { offline } = useMessages(commonMessages);
  const online = useOnline();
  const [reason, setReason] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(detailsForm),
    defaultValues: { details: '' },
  });
  const report = useApiMutation(api.report, {
    inlineError: true,
    onSuccess: () => {
      onClose();
      hideReported(target);
      toast.success(text.sent);
    },
  });
  const submit = handleSubmit(({ details }) =>
    report.mutate({
      body: {
        targetType: target.type,
        targetId: target.id,
        reason: details ? `${reason}: ${details}` : `${reason}`,
      },
    }),
  );

  return (
    <Sheet
      visible
      onClose={onClose}
      title={text.titles[target.type]}
      footer={
        <>
          <Notice tone="warning" message={online ? undefined : offline} />
          <Notice tone="danger" message={report.error && errorMessage(report.error)} />
          <Button
            label={text.submit}
            disabled={!reason || !online}
            loading={report.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Column gap="xs">
        <Text variant="label">{text.question}</Text>
        <ChipRow role="radiogroup" aria-label={text.question}>
          {Object.values(text.reasons).map((label) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={label === reason}
              onPress={() => setReason(label)}
            />
          ))}
        </ChipRow>
      </Column>
      <FormField
        multiline
        control={control}
        name="details"
        label={text.details}
        limit={DETAILS_LIMIT}
        hint={target.type === 'user' ? text.memberPromise : text.promise}
      />
    </Sheet>
  );
}

import { momentProblem, momentSchema, type Moment, type ProductSummary } from '@bogosa/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button, closeUnlessUnsaved, Column, Row, Sheet, Text } from '@/components';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { formatSeconds } from '../drafts/timeline';
import { messages } from '../messages';
import { SpanFields } from './SpanFields';

/** The finished video that moments are marked on: a draft's cut, or the server's file. */
export interface Footage {
  lengthMs: number;
  renderFrame: (ms: number, height: number) => ReactNode;
}

interface MomentSheetProps extends Footage {
  product: ProductSummary;
  moment: Moment;
  onSave: (moment: Moment) => void;
  onClose: () => void;
}

const FRAME_HEIGHT = 208;

export function MomentSheet({
  product,
  moment,
  lengthMs,
  renderFrame,
  onSave,
  onClose,
}: MomentSheetProps): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const [cueMs, setCueMs] = useState(moment.startMs);
  const form = useForm<Moment>({
    resolver: yupResolver(momentSchema),
    defaultValues: { productId: product.id, startMs: moment.startMs, endMs: moment.endMs },
  });
  const { isDirty } = form.formState;
  const save = form.handleSubmit((marked) => {
    const problem = momentProblem([marked], { productIds: [product.id], durationMs: lengthMs });
    if (problem) form.setError('startMs', { message: localize(problem) });
    else onSave({ ...marked, endMs: Math.min(marked.endMs, lengthMs) });
  });
  const shownMs = Math.min(cueMs, lengthMs - 1);

  return (
    <Sheet
      visible
      title={text.moment}
      onClose={() => closeUnlessUnsaved(isDirty, onClose)}
      footer={<Button label={common.done} onPress={save} />}
    >
      <Row gap="lg">
        {renderFrame(shownMs, FRAME_HEIGHT)}
        <Column grow>
          <Text variant="strong" numberOfLines={3}>
            {product.title}
          </Text>
          <Text variant="secondary" tone="muted">
            {text.momentHint}
          </Text>
          <Text variant="label">{text.coverHint(formatSeconds(shownMs))}</Text>
        </Column>
      </Row>
      <FormProvider {...form}>
        <SpanFields lengthMs={lengthMs} onCue={setCueMs} />
      </FormProvider>
    </Sheet>
  );
}

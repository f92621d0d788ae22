import { useEffect, type ReactElement } from 'react';
import { Button, Card, Column, Notice, Row, Screen, Text, useIsArmed } from '@/components';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useOnline } from '@/services/online';
import { lengthOf, type Draft } from '../drafts/draft';
import { publishDraft } from '../drafts/publishing';
import { changeDraft } from '../drafts/store';
import { formatSeconds } from '../drafts/timeline';
import { useDetailsForm } from '../hooks/useDetailsForm';
import { useEditProblem } from '../hooks/useEditProblem';
import { messages } from '../messages';
import { DetailsFields } from './DetailsFields';
import { DraftCover, DraftFrame } from './DraftCover';
import { TimeSlider } from './TimeSlider';

export function PublishForm({ draft }: { draft: Draft }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const isOnline = useOnline();
  const isArmed = useIsArmed();
  const { control, handleSubmit, subscribe } = useDetailsForm(draft);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => changeDraft(draft.id, { ...values }),
      }),
    [subscribe, draft.id],
  );

  const hasFailed = draft.stage === 'failed';
  const blocker = useEditProblem(draft);
  const problem = blocker ?? (hasFailed ? (draft.failure ?? text.interrupted) : null);
  const action = draft.visibility === 'draft' ? text.saveAsDraft : text.publish;

  return (
    <Screen
      title={text.publish}
      subtitle={text.savedOnDevice}
      actions={
        <Button
          compact
          variant="plain"
          label={text.edit}
          onPress={() => navigation.popTo('Editor', { draftId: draft.id })}
        />
      }
      footer={
        <>
          {isOnline ? (
            <Notice tone="danger" message={problem && localize(problem)} />
          ) : (
            <Notice tone="warning" icon="save-outline" message={text.publishWhenOnline} />
          )}
          <Button
            label={hasFailed ? common.retry : action}
            icon={hasFailed ? 'refresh' : 'cloud-upload-outline'}
            disabled={!isArmed || !isOnline || blocker !== null}
            onPress={handleSubmit(() => publishDraft(draft.id))}
          />
        </>
      }
    >
      <Card>
        <Row gap="lg">
          <DraftCover draft={draft} height={128} />
          <Column grow gap="xs">
            <Text variant="strong">{text.cover}</Text>
            <Text variant="secondary" tone="muted">
              {text.coverHint(formatSeconds(Math.min(draft.coverMs, lengthOf(draft))))}
            </Text>
            <TimeSlider
              maxMs={lengthOf(draft)}
              thumbs={[
                {
                  label: text.cover,
                  ms: draft.coverMs,
                  onChange: (coverMs) => changeDraft(draft.id, { coverMs }),
                },
              ]}
            />
          </Column>
        </Row>
      </Card>
      <DetailsFields
        control={control}
        lengthMs={lengthOf(draft)}
        renderFrame={(ms, height) => <DraftFrame draft={draft} ms={ms} height={height} />}
      />
    </Screen>
  );
}

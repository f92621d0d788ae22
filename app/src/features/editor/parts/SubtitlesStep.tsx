import { CANNOT_DRAFT_SUBTITLES, lengthProblem, limits, type Subtitle } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Card, confirm, Notice, Row, RowGroup } from '@/components';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { lengthOf, type Draft } from '../drafts/draft';
import { inOrder } from '../drafts/following';
import { playhead, usePlayhead } from '../drafts/playhead';
import { changeDraft } from '../drafts/store';
import { draftSubtitles, useDraftingState } from '../drafts/subtitleDrafting';
import { newSpanAt } from '../drafts/timeline';
import { cancelUpload } from '../drafts/uploading';
import { messages } from '../messages';
import { SpanRow } from './SpanRow';
import { SubtitleSheet } from './SubtitleSheet';
import { UploadProgress } from './UploadProgress';

export function SubtitlesStep({ draft }: { draft: Draft }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const isOnline = useOnline();
  const drafting = useDraftingState(draft.id);
  const [editing, setEditing] = useState<Subtitle>();
  const lengthMs = lengthOf(draft);

  const without = (line?: Subtitle): Subtitle[] =>
    draft.subtitles.filter((other) => other !== line);
  const edit = (line: Subtitle): void => {
    playhead.show(line.startMs);
    setEditing(line);
  };
  const add = (): void =>
    edit({ ...newSpanAt(usePlayhead.getState().positionMs, draft.subtitles, lengthMs), text: '' });
  const save = (line: Subtitle): void => {
    changeDraft(draft.id, { subtitles: inOrder([...without(editing), line]) });
    playhead.show(line.startMs);
    setEditing(undefined);
  };
  const autoDraft = async (): Promise<void> => {
    const question = {
      title: text.replaceLines,
      message: text.replaceLinesHint,
      confirmLabel: text.replace,
    };
    if (draft.subtitles.length === 0 || (await confirm(question))) await draftSubtitles(draft.id);
  };

  return (
    <>
      <Row align="stretch">
        <Button
          grow
          compact
          variant="outlined"
          icon="add"
          label={text.addSubtitle}
          disabled={draft.subtitles.length >= limits.video.subtitles}
          onPress={add}
        />
        <Button
          grow
          compact
          variant="outlined"
          icon="mic-outline"
          label={text.draftSubtitles}
          disabled={!isOnline || drafting === 'drafting' || lengthProblem(lengthMs) !== null}
          onPress={autoDraft}
        />
      </Row>
      {drafting === 'drafting' && (
        <Card>
          <UploadProgress draftId={draft.id} afterwards={text.listening} />
          <Button
            compact
            variant="plain"
            label={common.cancel}
            onPress={() => cancelUpload(draft.id)}
          />
        </Card>
      )}
      {drafting === 'drafted' && <Notice tone="info" message={text.checkDraftedLines} />}
      {drafting === 'failed' && <Notice tone="danger" message={localize(CANNOT_DRAFT_SUBTITLES)} />}
      {draft.subtitles.length > 0 && (
        <RowGroup>
          {draft.subtitles.map((line, index) => (
            <SpanRow
              key={index}
              title={line.text}
              span={line}
              lengthMs={lengthMs}
              removeLabel={text.removeSubtitle(index + 1)}
              onEdit={() => edit(line)}
              onRemove={() => changeDraft(draft.id, { subtitles: without(line) })}
            />
          ))}
        </RowGroup>
      )}
      {editing && (
        <SubtitleSheet
          line={editing}
          lengthMs={lengthMs}
          onSave={save}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}

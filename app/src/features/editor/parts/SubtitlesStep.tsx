import { lengthProblem, limits, type Subtitle } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Card, Column, IconButton, ListRow, Notice, Row, RowGroup } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { lengthOf, type Draft } from '../drafts/draft';
import { playhead, usePlayhead } from '../drafts/playhead';
import { changeDraft } from '../drafts/store';
import { formatSeconds, newLineAt } from '../drafts/timeline';
import { useSubtitleDrafting } from '../hooks/useSubtitleDrafting';
import { messages } from '../messages';
import { SubtitleSheet } from './SubtitleSheet';
import { UploadProgress } from './UploadProgress';

export function SubtitlesStep({ draft }: { draft: Draft }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const isOnline = useOnline();
  const drafting = useSubtitleDrafting(draft);
  const [editing, setEditing] = useState<Subtitle>();

  const without = (line?: Subtitle): Subtitle[] =>
    draft.subtitles.filter((other) => other !== line);
  const edit = (line: Subtitle): void => {
    playhead.show(line.startMs);
    setEditing(line);
  };
  const save = (line: Subtitle): void => {
    const subtitles = [...without(editing), line].sort((one, other) => one.startMs - other.startMs);
    changeDraft(draft.id, { subtitles });
    playhead.show(line.startMs);
    setEditing(undefined);
  };

  if (drafting.isBusy) {
    return (
      <Card>
        <UploadProgress draftId={draft.id} afterwards={text.listening} />
        <Button compact variant="plain" label={common.cancel} onPress={drafting.cancel} />
      </Card>
    );
  }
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
          onPress={() => edit(newLineAt(draft, usePlayhead.getState().positionMs))}
        />
        <Button
          grow
          compact
          variant="outlined"
          icon="mic-outline"
          label={text.draftSubtitles}
          disabled={!isOnline || lengthProblem(lengthOf(draft)) !== null}
          onPress={drafting.start}
        />
      </Row>
      {drafting.notice && <Notice {...drafting.notice} />}
      {draft.subtitles.length > 0 && (
        <RowGroup>
          {draft.subtitles.map((line, index) => (
            <Row key={index} gap="none">
              <Column grow>
                <ListRow
                  title={line.text}
                  subtitle={text.seconds(
                    `${formatSeconds(line.startMs)} – ${formatSeconds(line.endMs)}`,
                  )}
                  tone={line.startMs < lengthOf(draft) ? undefined : 'danger'}
                  onPress={() => edit(line)}
                />
              </Column>
              <IconButton
                icon="trash-outline"
                size={20}
                tone="muted"
                label={text.removeSubtitle(index + 1)}
                onPress={() => changeDraft(draft.id, { subtitles: without(line) })}
              />
            </Row>
          ))}
        </RowGroup>
      )}
      {editing && (
        <SubtitleSheet line={editing} onSave={save} onClose={() => setEditing(undefined)} />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { Card, Column, confirm, IconButton, Row, Text } from '@/components';
import { useMessages } from '@/context';
import { forgetClip } from '../device/clipStore';
import { withClip, withClipMoved, type Draft, type DraftClip } from '../drafts/draft';
import { playhead } from '../drafts/playhead';
import { changeDraft } from '../drafts/store';
import { offsetOf } from '../drafts/timeline';
import { messages } from '../messages';
import { SecondsField } from './SecondsField';
import { TimeSlider, type Thumb } from './TimeSlider';

const SHORTEST_CLIP_MS = 100;

/** Trims, moves and removes one clip, and keeps the preview on the frame being worked on. */
export function ClipTools({ draft, clip }: { draft: Draft; clip: DraftClip }): ReactElement {
  const text = useMessages(messages);
  const index = draft.clips.indexOf(clip);

  const apply = (clips: DraftClip[], cueMs: (cut: Draft) => number): void => {
    changeDraft(draft.id, { clips });
    playhead.show(Math.max(0, cueMs({ ...draft, clips })));
  };
  const start: Thumb = {
    label: text.trimStart,
    ms: clip.startMs,
    onChange(ms) {
      if (Number.isNaN(ms)) return;
      const startMs = Math.max(0, Math.min(ms, clip.endMs - SHORTEST_CLIP_MS));
      apply(withClip(draft.clips, clip.fileName, { startMs }), (cut) => offsetOf(cut, index));
    },
  };
  const end: Thumb = {
    label: text.trimEnd,
    ms: clip.endMs,
    onChange(ms) {
      if (Number.isNaN(ms)) return;
      const endMs = Math.min(clip.durationMs, Math.max(ms, clip.startMs + SHORTEST_CLIP_MS));
      apply(withClip(draft.clips, clip.fileName, { endMs }), (cut) => offsetOf(cut, index + 1) - 1);
    },
  };
  const moveTo = (place: number): void =>
    apply(withClipMoved(draft.clips, index, place), (cut) => offsetOf(cut, place));

  // A clip from the camera exists nowhere else, so this asks first.
  const remove = async (): Promise<void> => {
    if (
      !(await confirm({
        title: text.removeClipTitle(index + 1),
        confirmLabel: text.remove,
        destructive: true,
      }))
    )
      return;
    apply(
      draft.clips.filter((other) => other !== clip),
      () => 0,
    );
    await forgetClip(clip.fileName);
  };

  return (
    <Card>
      <Column gap="none">
        <Row gap="none">
          <Column grow>
            <Text variant="strong">{text.clip(index + 1)}</Text>
          </Column>
          <IconButton
            icon="arrow-back"
            size={20}
            label={text.moveEarlier}
            disabled={index === 0}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            icon="arrow-forward"
            size={20}
            label={text.moveLater}
            disabled={index === draft.clips.length - 1}
            onPress={() => moveTo(index + 1)}
          />
          <IconButton
            icon="trash-outline"
            size={20}
            tone="danger"
            label={text.removeClip}
            onPress={remove}
          />
        </Row>
        <TimeSlider maxMs={clip.durationMs} thumbs={[start, end]} />
      </Column>
      <Row key={clip.fileName} gap="md" align="flex-start">
        <SecondsField {...start} label={text.start} />
        <SecondsField {...end} label={text.end} />
      </Row>
    </Card>
  );
}

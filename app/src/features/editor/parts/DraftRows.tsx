import type { Video } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  confirm,
  IconButton,
  Picture,
  Row,
  Tag,
  Text,
  Touchable,
} from '@/components';
import { radius, space, type Tone } from '@/constants';
import { commonMessages, useFormats, useLocalize, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useOnline } from '@/services/online';
import { isUnderway, lengthOf, type Draft } from '../drafts/draft';
import { publishDraft } from '../drafts/publishing';
import { deleteDraft } from '../drafts/store';
import { useUploadProgress } from '../drafts/uploading';
import { messages } from '../messages';
import { DraftCover } from './DraftCover';

const COVER_HEIGHT = 80;
const TONES: Record<Draft['stage'], Tone> = {
  editing: 'muted',
  uploading: 'info',
  processing: 'warning',
  failed: 'danger',
};

interface EntryProps {
  cover: ReactNode;
  caption: string;
  tag: ReactNode;
  note: string;
  failure?: string;
  onPress: () => void;
  children: ReactNode;
}

function Entry({
  cover,
  caption,
  tag,
  note,
  failure,
  onPress,
  children,
}: EntryProps): ReactElement {
  const text = useMessages(messages);
  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Touchable onPress={onPress} style={styles.body}>
          {cover}
          <Column grow gap="xs">
            <Text variant="label" numberOfLines={2}>
              {caption || text.untitled}
            </Text>
            <Text variant="caption" tone="muted">
              {note}
            </Text>
            {tag}
          </Column>
        </Touchable>
        {children}
      </Row>
      {failure ? (
        <Text variant="secondary" tone="danger">
          {failure}
        </Text>
      ) : null}
    </Card>
  );
}

export function LocalDraftRow({ draft }: { draft: Draft }): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const isOnline = useOnline();
  const progress = useUploadProgress(draft.id);
  const { id: draftId, stage } = draft;
  const percent = stage === 'uploading' ? ` ${Math.floor(progress * 100)}%` : '';

  const discard = async (): Promise<void> => {
    const question = {
      title: text.deleteDraftTitle,
      message: text.deleteDraftHint,
      confirmLabel: common.delete,
    };
    if (await confirm({ ...question, destructive: true })) await deleteDraft(draft);
  };

  return (
    <Entry
      cover={<DraftCover draft={draft} height={COVER_HEIGHT} />}
      caption={draft.caption}
      note={`${formats.clock(lengthOf(draft))} · ${formats.ago(draft.updatedAt)}`}
      tag={<Tag label={text.stages[stage] + percent} tone={TONES[stage]} />}
      failure={stage === 'failed' ? localize(draft.failure ?? text.interrupted) : undefined}
      onPress={() => navigation.push(stage === 'editing' ? 'Editor' : 'Publish', { draftId })}
    >
      {stage === 'failed' && (
        <Button
          compact
          variant="plain"
          label={common.retry}
          disabled={!isOnline}
          onPress={() => publishDraft(draftId)}
        />
      )}
      {!isUnderway(draft) && (
        <IconButton
          icon="trash-outline"
          size={20}
          tone="muted"
          label={text.deleteDraft}
          onPress={discard}
        />
      )}
    </Entry>
  );
}

export function OwnVideoRow({ video, onEdit }: { video: Video; onEdit: () => void }): ReactElement {
  const text = useMessages(messages);
  const formats = useFormats();
  const localize = useLocalize();
  const navigation = useAppNavigation();
  const isPublished = video.status === 'published';
  const stage = video.status === 'failed' ? 'failed' : 'processing';
  return (
    <Entry
      cover={<Picture uri={video.coverUrl} style={styles.cover} />}
      caption={video.caption}
      note={`${formats.clock(video.durationSec * 1000)} · ${formats.ago(video.createdAt)}`}
      tag={
        isPublished ? (
          <Tag
            label={text.visibility[video.visibility].name}
            tone={video.visibility === 'draft' ? 'muted' : 'primary'}
          />
        ) : (
          <Tag label={text.stages[stage]} tone={TONES[stage]} />
        )
      }
      failure={video.failure ? localize(video.failure) : undefined}
      onPress={isPublished ? () => navigation.push('Video', { id: video.id }) : onEdit}
    >
      <IconButton
        icon="create-outline"
        size={20}
        tone="muted"
        label={text.editVideo}
        onPress={onEdit}
      />
    </Entry>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingRight: space.xs, gap: space.sm },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  cover: { height: COVER_HEIGHT, aspectRatio: 9 / 16, borderRadius: radius.thumb },
});

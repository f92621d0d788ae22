import { api, type ProductSummary, type StudioVideo } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button, Card, closeUnlessUnsaved, Row, toast, useDiscardGuard } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { TagPicker, useTagMerge } from '@/features/tagging';
import { call, invalidate } from '@/services/api';
import { refetchStudio } from '../hooks/useEarningUpdates';
import { messages } from '../messages';
import { StudioFrame } from './StudioFrame';
import { VideoIdentity } from './VideoIdentity';

interface TagEditorProps {
  video: StudioVideo;
  /** A product to start without. The search for its successor then opens at once. */
  replacedId?: string;
  onDone: () => void;
}

export function TagEditor({ video, replacedId, onDone }: TagEditorProps): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const [opened] = useState(video.products);
  const [tags, setTags] = useState(() => opened.filter(({ id }) => id !== replacedId));
  // The first new tag moves up into the place of the one that it replaces.
  const change = (changed: ProductSummary[]): void => {
    const place = opened.findIndex(({ id }) => id === replacedId);
    const isNew = ({ id }: ProductSummary): boolean => opened.every((old) => old.id !== id);
    const successor = place < 0 ? undefined : changed.find(isNew);
    const others = changed.filter((product) => product !== successor);
    setTags(successor ? [...others.slice(0, place), successor, ...others.slice(place)] : changed);
  };
  const productIds = tags.map(({ id }) => id);
  const isChanged = productIds.join() !== opened.map(({ id }) => id).join();
  useDiscardGuard(isChanged);

  const merge = useTagMerge(video);
  const saving = useMutation({
    mutationFn: async () =>
      call(api.updateVideo, { params: { id: video.id }, body: await merge({ productIds }) }),
    onSuccess: async () => {
      void invalidate(api.getVideo, api.listMemberVideos);
      await refetchStudio();
      toast.success(text.tagsSaved);
      onDone();
    },
  });

  const footer = (
    <Row>
      <Button grow variant="plain" tone="muted" label={common.cancel} onPress={onDone} />
      <Button
        grow
        label={common.save}
        disabled={!isChanged}
        loading={saving.isPending}
        onPress={() => saving.mutate()}
      />
    </Row>
  );

  return (
    <StudioFrame
      title={text.editTags}
      back={() => closeUnlessUnsaved(isChanged, onDone)}
      actions={null}
      onRefresh={undefined}
      footer={footer}
    >
      <VideoIdentity video={{ ...video, products: tags }} />
      <Card>
        <TagPicker
          value={tags}
          onChange={change}
          startsSearching={replacedId !== undefined || tags.length === 0}
        />
      </Card>
    </StudioFrame>
  );
}

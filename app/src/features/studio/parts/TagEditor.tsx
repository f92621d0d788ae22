import { api, type ProductSummary, type StudioVideo } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { Button, Card, Row, toast, useDiscardGuard } from '@/components';
import { commonMessages, useMessages } from '@/context';
import { TagPicker } from '@/features/tagging';
import { useApiMutation } from '@/services/api';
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
  const [tags, setTags] = useState(() => video.products.filter(({ id }) => id !== replacedId));
  // The first new tag moves up into the place of the one that it replaces.
  const change = (changed: ProductSummary[]): void => {
    const place = video.products.findIndex(({ id }) => id === replacedId);
    const isNew = ({ id }: ProductSummary): boolean => video.products.every((old) => old.id !== id);
    const successor = place < 0 ? undefined : changed.find(isNew);
    const others = changed.filter((product) => product !== successor);
    setTags(successor ? [...others.slice(0, place), successor, ...others.slice(place)] : changed);
  };
  const productIds = tags.map(({ id }) => id);
  const isChanged = productIds.join() !== video.products.map(({ id }) => id).join();
  useDiscardGuard(isChanged);

  const saving = useApiMutation(api.updateVideo, {
    invalidates: [api.getVideo, api.listMemberVideos],
    onSuccess: async () => {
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
        onPress={() => saving.mutate({ params: { id: video.id }, body: { productIds } })}
      />
    </Row>
  );

  return (
    <StudioFrame title={text.editTags} actions={null} onRefresh={undefined} footer={footer}>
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

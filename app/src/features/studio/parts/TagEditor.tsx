import { api, type StudioVideo } from '@bogosa/contract';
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
          onChange={setTags}
          startsSearching={replacedId !== undefined || tags.length === 0}
        />
      </Card>
    </StudioFrame>
  );
}

import { api } from '@bogosa/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Avatar, Button, Column, Row } from '@/components';
import { useMessages } from '@/context';
import { call } from '@/services/api';
import { pickPhotos } from '@/services/picker';
import { updateMe, useMe } from '@/services/session';
import { uploadMedia } from '@/services/upload';
import { messages } from '../messages';

async function setAvatar(imageId: string | null): Promise<void> {
  updateMe(await call(api.setAvatar, { body: { imageId } }));
}

async function pickAvatar(): Promise<void> {
  const [photo] = await pickPhotos(1);
  if (photo) await setAvatar((await uploadMedia(photo)).id);
}

export function AvatarEditor(): ReactElement {
  const text = useMessages(messages);
  const me = useMe();
  const change = useMutation({ mutationFn: pickAvatar });
  const remove = useMutation({ mutationFn: () => setAvatar(null) });
  return (
    <Column align="center" gap="xs">
      <Avatar user={me} size={96} />
      <Row>
        <Button
          compact
          variant="plain"
          icon="camera-outline"
          label={text.changePhoto}
          loading={change.isPending}
          onPress={change.mutate}
        />
        {me.avatarUrl !== null && (
          <Button
            compact
            variant="plain"
            tone="danger"
            label={text.removePhoto}
            loading={remove.isPending}
            onPress={remove.mutate}
          />
        )}
      </Row>
    </Column>
  );
}

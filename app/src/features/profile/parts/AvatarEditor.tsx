import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Avatar, Button, Column, Row } from '@/components';
import { useMessages } from '@/context';
import { pickPhotos } from '@/services/picker';
import { useMe } from '@/services/session';
import type { NewPhoto } from '../hooks/useProfileForm';
import { messages } from '../messages';

interface AvatarEditorProps {
  photo: NewPhoto;
  onChange: (photo: NewPhoto) => void;
}

export function AvatarEditor({ photo, onChange }: AvatarEditorProps): ReactElement {
  const text = useMessages(messages);
  const me = useMe();
  const avatarUrl = photo === undefined ? me.avatarUrl : photo?.uri;
  const picking = useMutation({
    mutationFn: () => pickPhotos(1),
    onSuccess: ([picked]) => picked && onChange(picked),
  });
  return (
    <Column align="center" gap="xs">
      <Avatar user={{ ...me, avatarUrl }} size={96} />
      <Row>
        <Button
          compact
          variant="plain"
          icon="camera-outline"
          label={text.changePhoto}
          loading={picking.isPending}
          onPress={() => picking.mutate()}
        />
        {avatarUrl ? (
          <Button
            compact
            variant="plain"
            tone="danger"
            label={text.removePhoto}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </Column>
  );
}

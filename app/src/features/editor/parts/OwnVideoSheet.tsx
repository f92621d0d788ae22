import type { Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Button, closeUnlessUnsaved, Notice, Row, Sheet } from '@/components';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { useOnline } from '@/services/online';
import { useDetailsForm } from '../hooks/useDetailsForm';
import { useOwnVideo } from '../hooks/useOwnVideo';
import { messages } from '../messages';
import { DetailsFields } from './DetailsFields';

interface OwnVideoSheetProps {
  video: Video;
  onClose: () => void;
  onRemoved?: () => void;
}

/** What a creator can do with a video that the server has. Mount it only while it is open. */
export function OwnVideoSheet({ video, onClose, onRemoved }: OwnVideoSheetProps): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const isOnline = useOnline();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useDetailsForm(video);
  const { save, retry, remove, isBusy } = useOwnVideo(video, onClose, onRemoved);
  const disabled = !isOnline || isBusy;

  return (
    <Sheet
      visible
      title={text.editVideo}
      onClose={() => closeUnlessUnsaved(isDirty, onClose)}
      footer={
        <Row align="stretch">
          <Button
            grow
            variant="outlined"
            tone="danger"
            label={text.removeVideo}
            disabled={disabled}
            onPress={remove}
          />
          <Button grow label={common.save} disabled={disabled} onPress={handleSubmit(save)} />
        </Row>
      }
    >
      {!isOnline && <Notice tone="warning" message={common.offline} />}
      {video.failure && (
        <Notice
          tone="danger"
          message={localize(video.failure)}
          action={
            <Button
              compact
              variant="plain"
              label={common.retry}
              disabled={disabled}
              onPress={retry}
            />
          }
        />
      )}
      <DetailsFields control={control} />
    </Sheet>
  );
}

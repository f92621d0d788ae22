import type { Video, VideoDetails } from '@bogosa/contract';
import type { ReactElement } from 'react';
import {
  Button,
  closeUnlessUnsaved,
  Notice,
  Row,
  Sheet,
  useDiscardGuard,
  useFormSave,
  VideoFrame,
} from '@/components';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { useTagMerge } from '@/features/tagging';
import { useOnline } from '@/services/online';
import { toVideoDetails } from '../drafts/draft';
import { useDetailsForm } from '../hooks/useDetailsForm';
import { saveDetails, useOwnVideo } from '../hooks/useOwnVideo';
import { messages } from '../messages';
import { DetailsFields } from './DetailsFields';
import { MomentsField } from './MomentsField';

interface OwnVideoSheetProps {
  video: Video;
  isMomentsOnly?: boolean;
  onClose: () => void;
  onRemoved?: () => void;
}

/** What a creator can do with a video that the server has. Mount it only while it is open. */
export function OwnVideoSheet({
  video,
  isMomentsOnly,
  onClose,
  onRemoved,
}: OwnVideoSheetProps): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const isOnline = useOnline();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useDetailsForm(video);
  const allowLeaving = useDiscardGuard(isDirty);
  const { retry, remove, isBusy } = useOwnVideo(video, onClose, () => {
    allowLeaving();
    onRemoved?.();
  });
  const merge = useTagMerge(video);
  const { save, isSaving } = useFormSave<VideoDetails, void>({
    opened: toVideoDetails(video, video.durationMs),
    send: async ({ changes }) => saveDetails(video, await merge(changes)),
    onSaved: onClose,
  });
  const submit = handleSubmit((details) => save(toVideoDetails(details, video.durationMs)));
  const disabled = !isOnline || isBusy || isSaving;
  const Fields = isMomentsOnly ? MomentsField : DetailsFields;

  return (
    <Sheet
      visible
      title={text.editVideo}
      onClose={() => closeUnlessUnsaved(isDirty, onClose)}
      footer={
        <Row align="stretch">
          {!isMomentsOnly && (
            <Button
              grow
              variant="outlined"
              tone="danger"
              label={text.removeVideo}
              disabled={disabled}
              onPress={remove}
            />
          )}
          <Button grow label={common.save} disabled={disabled} onPress={submit} />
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
      <Fields
        control={control}
        lengthMs={video.durationMs}
        renderFrame={(ms, height) => <VideoFrame video={video} ms={ms} height={height} />}
      />
    </Sheet>
  );
}

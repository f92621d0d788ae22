import type { ReactElement } from 'react';
import { Column, LoadingState, ProgressBar, Row, Text } from '@/components';
import { useMessages } from '@/context';
import { useUploadProgress } from '../drafts/uploading';
import { messages } from '../messages';

/** A bar while the draft's clips go up, then a spinner that says what the server is doing. */
export function UploadProgress({
  draftId,
  afterwards,
}: {
  draftId: string;
  afterwards: string;
}): ReactElement {
  const text = useMessages(messages);
  const progress = useUploadProgress(draftId);
  if (progress >= 1) return <LoadingState caption={afterwards} />;
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="label">{text.stages.uploading}</Text>
        <Text variant="label" tone="primary">
          {Math.floor(progress * 100)}%
        </Text>
      </Row>
      <ProgressBar label={text.stages.uploading} value={progress} />
    </Column>
  );
}

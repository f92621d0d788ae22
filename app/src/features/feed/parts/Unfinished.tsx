import type { Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Column, EmptyState } from '@/components';
import { commonMessages, useLocalize, useMessages } from '@/context';
import { useOwnVideo } from '@/features/editor/startup';
import { messages } from '../messages';

/** One's own video while it renders, or after its render has failed. Nobody else can open it. */
export function Unfinished({
  video,
  onRemoved,
}: {
  video: Video;
  onRemoved: () => void;
}): ReactElement {
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const localize = useLocalize();
  const { retry, remove, isBusy } = useOwnVideo(video, undefined, onRemoved);
  const hasFailed = video.status === 'failed';

  return (
    <Column grow gap="xs" align="center" justify="center">
      <View aria-live="polite">
        {hasFailed ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={text.renderFailed}
            message={localize(video.failure ?? '')}
          />
        ) : (
          <EmptyState
            icon="hourglass-outline"
            tone="gold"
            title={text.processing}
            message={text.processingHint}
          />
        )}
      </View>
      {hasFailed && (
        <Button label={common.retry} loading={isBusy} onPress={retry} style={styles.action} />
      )}
      <Button
        variant="plain"
        tone="danger"
        label={text.remove}
        disabled={isBusy}
        onPress={remove}
        style={styles.action}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ action: { minWidth: 160 } });

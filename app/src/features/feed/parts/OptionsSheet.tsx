import { VISIBILITIES, type Video } from '@bogosa/contract';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { Column, Divider, ListRow, Segmented, Sheet, Text } from '@/components';
import { space } from '@/constants';
import { useMessages, useTheme } from '@/context';
import { useStartPremiere } from '@/features/chat';
import { useMe } from '@/services/session';
import { appLinkTo } from '../device/share';
import { useOwnerActions } from '../hooks/useOwnerActions';
import { pathOfVideo } from '../hooks/useShare';
import { messages } from '../messages';
import { usePlaybackSettings } from '../playbackSettings';
import type { OpenSheet } from './VideoSheets';

interface OptionsSheetProps {
  video: Video;
  openSheet: OpenSheet;
  onClose: () => void;
  onRemoved?: () => void;
}

export function OptionsSheet({
  video,
  openSheet,
  onClose,
  onRemoved,
}: OptionsSheetProps): ReactElement {
  const text = useMessages(messages);
  const isOwn = useMe().id === video.creatorId;
  const appLink = appLinkTo?.(pathOfVideo(video));
  const afterRemoval = (): void => {
    onClose();
    onRemoved?.();
  };

  return (
    <Sheet visible padded={false} title={text.options} onClose={onClose}>
      {video.visibility !== 'draft' && (
        <ListRow
          icon="sparkles"
          tone="info"
          title={text.why}
          onPress={() => openSheet('why', video)}
        />
      )}
      <DataSaverRow />
      {appLink && (
        <ListRow
          icon="phone-portrait"
          title={text.openInApp}
          onPress={() => void openURL(appLink)}
        />
      )}
      {isOwn ? (
        <OwnerRows video={video} onRemoved={afterRemoval} />
      ) : (
        <ListRow
          icon="flag"
          tone="danger"
          title={text.report}
          onPress={() => openSheet('report', video)}
        />
      )}
    </Sheet>
  );
}

function DataSaverRow(): ReactElement {
  const text = useMessages(messages);
  const { colors } = useTheme();
  const savesData = usePlaybackSettings((settings) => settings.savesData);
  return (
    <ListRow
      icon="cellular"
      title={text.dataSaver}
      subtitle={text.dataSaverHint}
      trailing={
        <Switch
          aria-label={text.dataSaver}
          value={savesData}
          thumbColor={colors.onMedia}
          trackColor={{ true: colors.primary, false: colors.muted }}
          onValueChange={(isOn) => void usePlaybackSettings.setState({ savesData: isOn })}
        />
      }
    />
  );
}

function OwnerRows({ video, onRemoved }: { video: Video; onRemoved: () => void }): ReactElement {
  const text = useMessages(messages);
  const startPremiere = useStartPremiere();
  const { setVisibility, remove, isPending } = useOwnerActions(video, onRemoved);
  return (
    <>
      <Divider />
      <Column gap="sm" style={styles.audience}>
        <Text variant="label" tone="muted">
          {text.audience}
        </Text>
        <Segmented
          label={text.audience}
          options={VISIBILITIES.map((value) => ({ value, label: text.visibilities[value] }))}
          value={video.visibility}
          onChange={(chosen) => chosen !== video.visibility && setVisibility(chosen)}
        />
      </Column>
      {video.visibility !== 'draft' && !video.premiere && (
        <ListRow
          icon="radio"
          tone="like"
          title={text.startPremiere}
          subtitle={text.startPremiereHint}
          onPress={() => startPremiere(video.id)}
        />
      )}
      <ListRow
        icon="trash"
        tone="danger"
        title={text.remove}
        disabled={isPending}
        onPress={() => void remove()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  audience: { paddingHorizontal: space.lg, paddingVertical: space.md },
});

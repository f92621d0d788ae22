import { sharedPath, type Video } from '@bogosa/contract';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { Divider, ListRow, Sheet } from '@/components';
import { useMessages, useTheme } from '@/context';
import { useOwnVideo } from '@/features/editor/startup';
import { useStartPremiere } from '@/features/chat';
import { useMyId } from '@/services/session';
import { appLinkTo } from '@/services/share';
import { OUT_OF_REACH, switchThumb } from '../device/viewProps';
import { messages } from '../messages';
import { usePlaybackSettings } from '../playbackSettings';
import type { OpenSheet } from './VideoSheets';

interface OptionsSheetProps {
  video: Video;
  openSheet: OpenSheet;
  onClose: () => void;
  onRemoved?: () => void;
}

export function OptionsSheet(props: OptionsSheetProps): ReactElement {
  const { video, openSheet, onClose } = props;
  const text = useMessages(messages);
  const myId = useMyId();
  const isOwn = myId === video.creatorId;
  const appLink = appLinkTo?.(sharedPath('videos', video.id));

  return (
    <Sheet visible padded={false} title={text.options} onClose={onClose}>
      {myId && video.visibility !== 'draft' && (
        <ListRow icon="sparkles" tone="info" title={text.why} onPress={() => openSheet('why')} />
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
        <OwnerRows {...props} />
      ) : (
        <ListRow
          icon="flag"
          tone="danger"
          title={text.report}
          onPress={() => openSheet('report')}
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
      checked={savesData}
      onPress={() => void usePlaybackSettings.setState({ savesData: !savesData })}
      trailing={
        <View {...OUT_OF_REACH}>
          <Switch
            value={savesData}
            {...switchThumb(colors.onMedia)}
            trackColor={{ true: colors.primary, false: colors.muted }}
          />
        </View>
      }
    />
  );
}

function OwnerRows({ video, openSheet, onClose, onRemoved }: OptionsSheetProps): ReactElement {
  const text = useMessages(messages);
  const startPremiere = useStartPremiere();
  const { remove, isBusy } = useOwnVideo(video, onClose, onRemoved);
  return (
    <>
      <Divider />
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
        icon="create"
        title={text.edit}
        subtitle={text.editHint}
        onPress={() => openSheet('edit')}
      />
      <ListRow icon="trash" tone="danger" title={text.remove} disabled={isBusy} onPress={remove} />
    </>
  );
}

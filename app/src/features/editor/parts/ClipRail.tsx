import { useEffect, useRef, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { Icon, MediaTag, Picture, Row, Text, Touchable, type IconName } from '@/components';
import { radius, space } from '@/constants';
import { makeStyles, useMessages, useTheme } from '@/context';
import type { DraftClip } from '../drafts/draft';
import { formatSeconds } from '../drafts/timeline';
import type { ClipImport } from '../hooks/useClipImport';
import { useFrame } from '../hooks/useFootage';
import { messages } from '../messages';

interface ClipRailProps {
  clips: DraftClip[];
  chosen?: DraftClip;
  onChoose: (index: number) => void;
  importing: ClipImport;
}

const TILE = 80;
const ADD_TILE = 60;

export function ClipRail({ clips, chosen, onChoose, importing }: ClipRailProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const rail = useRef<ScrollView>(null);
  const place = clips.findIndex((clip) => clip === chosen);
  // Half of the clip before stays in sight, to show that there is more.
  useEffect(() => {
    rail.current?.scrollTo({ x: Math.max(0, place - 0.5) * (TILE + space.sm) });
  }, [place]);
  const adding = { isBusy: importing.isBusy, isLarge: clips.length === 0 };
  return (
    <Row>
      {clips.length > 0 && (
        <ScrollView
          ref={rail}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.rail}
          contentContainerStyle={styles.tiles}
        >
          {clips.map((clip, index) => (
            <ClipTile
              key={clip.fileName}
              clip={clip}
              number={index + 1}
              isChosen={clip === chosen}
              onPress={() => onChoose(index)}
            />
          ))}
        </ScrollView>
      )}
      <AddTile
        icon="images"
        label={text.library}
        onPress={() => importing.start('library')}
        {...adding}
      />
      <AddTile
        icon="videocam"
        label={text.camera}
        onPress={() => importing.start('camera')}
        {...adding}
      />
    </Row>
  );
}

interface ClipTileProps {
  clip: DraftClip;
  number: number;
  isChosen: boolean;
  onPress: () => void;
}

function ClipTile({ clip, number, isChosen, onPress }: ClipTileProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const length = text.seconds(formatSeconds(clip.endMs - clip.startMs));
  return (
    <Touchable
      role="radio"
      aria-label={`${text.clip(number)}, ${length}`}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.tile, isChosen && styles.chosen]}
    >
      <Picture uri={useFrame(clip.fileName, clip.startMs)} style={styles.picture}>
        <MediaTag label={String(number)} style={styles.number} />
        <MediaTag label={length} style={styles.length} />
      </Picture>
    </Touchable>
  );
}

interface AddTileProps {
  icon: IconName;
  label: string;
  isBusy: boolean;
  isLarge: boolean;
  onPress: () => void;
}

function AddTile({ icon, label, isBusy, isLarge, onPress }: AddTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isBusy}
      onPress={onPress}
      style={[styles.tile, styles.add, isLarge && styles.large]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name={icon} size={isLarge ? 36 : 24} tone="primary" />
      )}
      <Text variant={isLarge ? 'strong' : 'caption'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { flex: 1, marginLeft: -space.lg },
  tiles: { gap: space.sm, paddingLeft: space.lg },
  tile: {
    width: TILE,
    height: TILE,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.primary },
  picture: { flex: 1, borderRadius: radius.card - 2 },
  number: { position: 'absolute', top: space.xs, left: space.xs },
  length: { position: 'absolute', right: space.xs, bottom: space.xs },
  add: {
    width: ADD_TILE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  large: { flexGrow: 1, height: 140 },
}));

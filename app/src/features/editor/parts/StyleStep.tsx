import type { Preset } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaTag, Picture, QueryView, Row, Text, Touchable } from '@/components';
import { radius, space } from '@/constants';
import { makeStyles, useLocalize, useMessages } from '@/context';
import { lookOf, type Draft } from '../drafts/draft';
import { playhead } from '../drafts/playhead';
import { changeDraft } from '../drafts/store';
import { useFrame } from '../hooks/useFootage';
import { usePresets } from '../hooks/useTemplates';
import { messages } from '../messages';
import { Graded } from './Graded';

export function StyleStep({ draft }: { draft: Draft }): ReactElement {
  const text = useMessages(messages);
  const presets = usePresets();
  const [first] = draft.clips;
  const frame = useFrame(first?.fileName ?? '', first?.startMs ?? 0);

  const choose = (preset: Preset | null): void => {
    changeDraft(draft.id, { preset });
    if (lookOf({ preset }).speed !== lookOf(draft).speed) playhead.seek(0);
  };

  return (
    <QueryView query={presets}>
      {({ items }) => (
        <Row
          wrap
          gap="none"
          align="flex-start"
          role="radiogroup"
          aria-label={text.steps.style.heading}
        >
          {[null, ...items].map((preset) => (
            <PresetTile
              key={preset?.id ?? ''}
              preset={preset}
              frame={frame}
              isChosen={preset?.id === draft.preset?.id}
              onPress={() => choose(preset)}
            />
          ))}
        </Row>
      )}
    </QueryView>
  );
}

interface PresetTileProps {
  preset: Preset | null;
  frame?: string;
  isChosen: boolean;
  onPress: () => void;
}

function PresetTile({ preset, frame, isChosen, onPress }: PresetTileProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const name = useLocalize()(preset ? { en: preset.name, ko: preset.nameKo } : text.noPreset);
  const look = lookOf({ preset });
  const speed = look.speed === 1 ? '' : `${look.speed}×`;
  return (
    <Touchable
      role="radio"
      aria-label={`${name} ${speed}`.trim()}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.ring, isChosen && styles.chosen]}>
        <Graded look={look} style={styles.sample}>
          <Picture uri={frame} style={styles.picture} />
        </Graded>
        {speed ? <MediaTag label={speed} style={styles.speed} /> : null}
      </View>
      <Text variant="caption" align="center" weight="600" tone={isChosen ? 'primary' : 'text'}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { width: '20%', gap: space.xs, paddingBottom: space.md },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.card, borderColor: 'transparent' },
  chosen: { borderColor: colors.primary },
  sample: { aspectRatio: 1, borderRadius: radius.thumb },
  picture: { flex: 1 },
  speed: { position: 'absolute', right: space.xs, bottom: space.xs },
}));

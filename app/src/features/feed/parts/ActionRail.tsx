import type { Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components';
import { radius, space, TOUCH_TARGET, tint, type Tone } from '@/constants';
import { makeStyles, useFormats, useMessages } from '@/context';
import { useLike } from '../hooks/useLike';
import { useShare } from '../hooks/useShare';
import { messages } from '../messages';
import { READABLE } from './Shade';
import type { OpenSheet } from './VideoSheets';

export const RAIL_WIDTH = 52;

export function ActionRail({
  video,
  openSheet,
}: {
  video: Video;
  openSheet: OpenSheet;
}): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const { count } = useFormats();
  const setLiked = useLike(video);
  const share = useShare(video);
  const { isLiked, products } = video;

  return (
    <View style={styles.rail}>
      {video.visibility !== 'draft' && (
        <>
          <Action
            icon="heart"
            tone={isLiked ? 'like' : 'onMedia'}
            label={isLiked ? text.unlike : text.like}
            figure={count(video.likeCount)}
            onPress={() => setLiked(!isLiked)}
          />
          <Action
            icon="chatbubble-ellipses"
            label={text.comments}
            figure={count(video.commentCount)}
            onPress={() => openSheet('comments', video)}
          />
          <Action icon="arrow-redo" label={text.share} onPress={share} />
        </>
      )}
      {products.length > 1 && (
        <Action
          icon="bag-handle"
          label={text.allProducts}
          figure={count(products.length)}
          onPress={() => openSheet('products', video)}
        />
      )}
      <Action
        icon="ellipsis-horizontal"
        label={text.more}
        onPress={() => openSheet('options', video)}
      />
    </View>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  figure?: string;
  tone?: Tone;
  onPress: () => void;
}

function Action({ icon, label, figure, tone = 'onMedia', onPress }: ActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={figure ? `${label}, ${figure}` : label}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} size={26} tone={tone} />
      {figure && (
        <Text
          variant="caption"
          weight="700"
          tone="onMedia"
          maxFontSizeMultiplier={1.3}
          numberOfLines={1}
        >
          {figure}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: {
    width: RAIL_WIDTH,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: tint(colors.mediaBackdrop, READABLE),
  },
  action: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

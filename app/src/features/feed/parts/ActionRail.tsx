import type { Video } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components';
import { space, TOUCH_TARGET, type Tone } from '@/constants';
import { useFormats, useMessages } from '@/context';
import { useLike } from '../hooks/useLike';
import { useShare } from '../hooks/useShare';
import { messages } from '../messages';
import { Glass } from './Glass';
import type { OpenSheet } from './VideoSheets';

export const RAIL_WIDTH = 52;

export function ActionRail({
  video,
  openSheet,
}: {
  video: Video;
  openSheet: OpenSheet;
}): ReactElement {
  const text = useMessages(messages);
  const { count } = useFormats();
  const setLiked = useLike(video);
  const share = useShare(video);
  const { isLiked, products } = video;

  return (
    <Glass style={styles.rail}>
      {products.length > 1 && (
        <Action
          icon="bag-handle"
          label={text.allProducts}
          figure={count(products.length)}
          onPress={() => openSheet('products')}
        />
      )}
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
            onPress={() => openSheet('comments')}
          />
          <Action
            icon="arrow-redo"
            label={text.share}
            figure={count(video.shareCount)}
            onPress={share}
          />
        </>
      )}
      <Action icon="ellipsis-horizontal" label={text.more} onPress={() => openSheet('options')} />
    </Glass>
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

const styles = StyleSheet.create({
  rail: { width: RAIL_WIDTH, paddingVertical: space.xs },
  action: {
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

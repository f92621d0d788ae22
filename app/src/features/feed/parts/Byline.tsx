import type { Video } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Row, Text, Touchable } from '@/components';
import { radius, space, TOUCH_TARGET, tint } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { useFollow } from '@/features/profile/startup';
import { useAppNavigation } from '@/navigation';
import { useMyId } from '@/services/session';
import { messages } from '../messages';

export function Byline({ video }: { video: Video }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { creator } = video;
  return (
    <Row style={styles.byline}>
      <Touchable
        role="link"
        aria-label={`@${creator.handle}`}
        onPress={() => navigation.push('Member', { id: creator.id })}
        style={styles.creator}
      >
        <View style={styles.ring}>
          <Avatar user={creator} size={34} />
        </View>
        <Text weight="700" tone="onMedia" numberOfLines={1} style={styles.handle}>
          @{creator.handle}
        </Text>
      </Touchable>
      {useMyId() !== creator.id && <FollowButton video={video} />}
    </Row>
  );
}

function FollowButton({ video: { creator, isFollowed } }: { video: Video }): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const setFollowed = useFollow(creator.id);
  return (
    <Touchable
      aria-label={(isFollowed ? text.unfollowName : text.followName)(creator.handle)}
      onPress={() => setFollowed(!isFollowed)}
      style={styles.target}
    >
      <View style={[styles.pill, isFollowed && styles.followed]}>
        <Text variant="caption" weight="700" tone={isFollowed ? 'onMedia' : 'onAccent'}>
          {isFollowed ? text.following : text.follow}
        </Text>
      </View>
    </Touchable>
  );
}

export function Caption({ caption }: { caption: string }): ReactElement {
  const styles = useStyles();
  const [isUnfolded, setUnfolded] = useState(false);
  return (
    <Touchable
      aria-expanded={isUnfolded}
      onPress={() => setUnfolded(!isUnfolded)}
      style={styles.caption}
    >
      <Text variant="secondary" tone="onMedia" numberOfLines={isUnfolded ? undefined : 2}>
        {/* Line breaks could push a long caption off the card. */}
        {caption.replace(/\s*\n\s*/g, ' ')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  byline: { pointerEvents: 'box-none' },
  creator: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  ring: { borderWidth: 1.5, borderRadius: radius.round, borderColor: colors.onMedia },
  handle: { flexShrink: 1 },
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  // One line is too low for a thumb, so the target reaches down over the commission label.
  caption: { paddingBottom: space.xxl, marginBottom: -space.xxl },
  pill: {
    paddingVertical: 5,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  followed: { borderColor: tint(colors.onMedia, 0.6), backgroundColor: 'transparent' },
}));

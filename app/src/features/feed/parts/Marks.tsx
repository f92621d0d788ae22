import type { Video } from '@bogosa/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, MediaTag, Row, Text, Touchable, useHasLasted } from '@/components';
import { radius, space, TOUCH_TARGET } from '@/constants';
import { makeStyles, useMessages } from '@/context';
import { useOwnVideo } from '@/features/editor/startup';
import { useAppNavigation } from '@/navigation';
import { serverNow } from '@/services/api';
import { messages } from '../messages';

/** What sets a video apart: an open premiere, or a narrower audience than everyone. */
export function Marks({ video }: { video: Video }): ReactElement {
  const text = useMessages(messages);
  const { premiere, visibility } = video;
  return (
    <>
      {premiere && <PremiereBadge key={premiere.endsAt} {...premiere} />}
      {visibility === 'followers' && <MediaTag icon="people" label={text.marks.followers} />}
      {visibility === 'draft' && <DraftMark video={video} />}
    </>
  );
}

function PremiereBadge({
  conversationId,
  endsAt,
}: NonNullable<Video['premiere']>): ReactElement | null {
  const styles = useStyles();
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const [remainingMs] = useState(() => Date.parse(endsAt) - serverNow());
  if (useHasLasted(true, remainingMs) || remainingMs <= 0) return null;
  return (
    <Touchable
      onPress={() => navigation.push('LiveChat', { id: conversationId })}
      style={styles.target}
    >
      <View style={styles.badge}>
        <Icon name="radio" size={16} tone="onAccent" />
        <Text variant="caption" weight="700" tone="onAccent">
          {text.premiere}
        </Text>
      </View>
    </Touchable>
  );
}

function DraftMark({ video }: { video: Video }): ReactElement {
  const text = useMessages(messages);
  const { publish, isBusy } = useOwnVideo(video);
  return (
    <Row wrap>
      <Button compact icon="earth" label={text.publish} loading={isBusy} onPress={publish} />
      <View>
        <MediaTag icon="lock-closed" label={text.marks.draft} />
      </View>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET, justifyContent: 'flex-end' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.like,
  },
}));

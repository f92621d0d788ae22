import { api } from '@bogosa/contract';
import type { ReactElement } from 'react';
import { Column, Icon, Picture, Row, Tag, Text, Touchable } from '@/components';
import { radius, space } from '@/constants';
import { commonMessages, makeStyles, useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { useApiQuery } from '@/services/api';
import { messages } from '../messages';

/** The video that a live chat is about. `endsAt` is given while the chat is open. */
export function PremiereCard({
  videoId,
  endsAt,
}: {
  videoId: string;
  endsAt: string | null;
}): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const common = useMessages(commonMessages);
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { data: video } = useApiQuery(api.getVideo, { params: { id: videoId } });

  return (
    <Touchable onPress={() => navigation.push('Video', { id: videoId })} style={styles.card}>
      <Picture uri={video?.coverUrl} style={styles.cover} />
      <Column grow gap="xs">
        {endsAt && (
          <Row>
            <Tag label={text.live} tone="danger" icon="radio" />
            <Text variant="caption" tone="muted">
              {text.endsAt(formats.time(endsAt))}
            </Text>
          </Row>
        )}
        <Text variant="secondary" numberOfLines={2}>
          {video?.caption || common.video}
        </Text>
      </Column>
      <Icon name="play-circle" size={32} tone="primary" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  cover: { width: 48, height: 68, borderRadius: radius.thumb },
}));

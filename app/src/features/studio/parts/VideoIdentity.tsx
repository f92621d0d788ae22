import type { StudioVideo } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Picture, Row, Tag, Text } from '@/components';
import { radius } from '@/constants';
import { commonMessages, useFormats, useMessages } from '@/context';
import { messages } from '../messages';

interface VideoIdentityProps {
  video: StudioVideo;
  trailing?: ReactNode;
}

/** A video's cover, caption and date, and whatever keeps it from earning. */
export function VideoIdentity({ video, trailing }: VideoIdentityProps): ReactElement {
  const text = useMessages(messages);
  const { videoMarks } = useMessages(commonMessages);
  const formats = useFormats();
  const mark = video.isRemoved ? 'removed' : video.visibility;
  const deadTags = video.products.filter(({ status }) => status !== 'active').length;
  const problem = video.products.length === 0 ? text.untagged : deadTags && text.deadTags(deadTags);

  return (
    <Row gap="md">
      <Picture uri={video.coverUrl} style={styles.cover} />
      <Column grow gap="xs">
        <Text variant="label" tone={video.caption ? 'text' : 'muted'} numberOfLines={2}>
          {video.caption || text.untitled}
        </Text>
        <Text variant="caption" tone="muted">
          {formats.date(video.createdAt)}
          {mark !== 'public' && ` · ${videoMarks[mark]}`}
        </Text>
        {problem && !video.isRemoved ? (
          <Tag tone="warning" icon="alert-circle" label={problem} />
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ cover: { width: 56, height: 76, borderRadius: radius.thumb } });

import { limits, tidyText, type Profile, type User } from '@bogosa/contract';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Column, Row, Tag, Text, Touchable } from '@/components';
import { radius, space, TOUCH_TARGET } from '@/constants';
import { makeStyles, nameOf, useFormats, useMessages } from '@/context';
import { useAppNavigation } from '@/navigation';
import { messages } from '../messages';

interface ProfileCardProps {
  /** One's own account is known before its counts are. */
  profile: User & Partial<Profile>;
  /** The actions. */
  children: ReactNode;
}

const AVATAR = 88;

export function ProfileCard({ profile, children }: ProfileCardProps): ReactElement {
  const styles = useStyles();
  const text = useMessages(messages);
  const navigation = useAppNavigation();
  const openList = (side: 'followers' | 'following'): void =>
    navigation.push('Follows', { id: profile.id, side });
  return (
    <View style={styles.card}>
      <View style={styles.band} />
      <Column style={styles.body}>
        <Row align="flex-end" style={styles.overBand}>
          <View style={styles.ring}>
            <Avatar user={profile} size={AVATAR} />
          </View>
          <Count
            label={text.followers}
            value={profile.followerCount}
            onPress={() => openList('followers')}
          />
          <View style={styles.rule} />
          <Count
            label={text.following}
            value={profile.followingCount}
            onPress={() => openList('following')}
          />
        </Row>
        <Column gap="xs">
          {profile.displayName !== '' && <Text variant="title">{nameOf(profile)}</Text>}
          <Row wrap>
            <Text variant="secondary" tone="muted">
              @{profile.handle}
            </Text>
            {profile.isCreator && <Tag icon="videocam" tone="primary" label={text.creator} />}
            {profile.shopName !== null && (
              <Tag icon="storefront" tone="info" label={profile.shopName} />
            )}
          </Row>
          {profile.bio !== '' && (
            <Text variant="secondary">{tidyText(profile.bio, limits.profile.bio)}</Text>
          )}
        </Column>
        {children}
      </Column>
    </View>
  );
}

interface CountProps {
  label: string;
  value: number | undefined;
  onPress: () => void;
}

function Count({ label, value, onPress }: CountProps): ReactElement {
  const formats = useFormats();
  const shown = value === undefined ? '–' : formats.count(value);
  return (
    <Touchable aria-label={`${label} ${shown}`} onPress={onPress} style={useStyles().count}>
      <Text variant="section" weight="800">
        {shown}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  band: { height: 64, backgroundColor: colors.brand },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  overBand: { marginTop: -AVATAR / 2 },
  ring: {
    padding: space.xs,
    marginLeft: -space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  count: { flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'flex-end' },
  rule: { width: 1, height: 36, backgroundColor: colors.border },
}));

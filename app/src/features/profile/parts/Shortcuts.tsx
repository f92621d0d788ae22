import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconDisc, Row, Text, type IconName } from '@/components';
import { space, type Tone } from '@/constants';
import { useMessages } from '@/context';
import { libraryMessages } from '@/features/library';
import { useAppNavigation } from '@/navigation';
import { useMe } from '@/services/session';
import { useOpenAsCreator } from '../hooks/useCreatorMode';
import { useSignOut } from '../hooks/useLeaving';
import { messages } from '../messages';

const SHELVES = [
  { shelf: 'liked', icon: 'heart', tone: 'like' },
  { shelf: 'saved', icon: 'bookmark', tone: 'primary' },
  { shelf: 'viewed', icon: 'time', tone: 'info' },
] as const;

export function Shortcuts(): ReactElement {
  const text = useMessages(messages);
  const { shelves } = useMessages(libraryMessages);
  const { navigate } = useAppNavigation();
  const { isCreator, isSeller } = useMe();
  const openAsCreator = useOpenAsCreator();
  const signOut = useSignOut();
  return (
    <Row wrap align="stretch" style={styles.grid}>
      <Shortcut
        icon={isCreator ? 'stats-chart' : 'videocam'}
        tone="gold"
        label={isCreator ? text.studio : text.becomeCreator}
        onPress={() => openAsCreator('Studio')}
      />
      <Shortcut
        icon="storefront"
        tone="info"
        label={isSeller ? text.sellerHub : text.sellerSetup}
        onPress={() => navigate(isSeller ? 'SellerHub' : 'SellerSetup')}
      />
      <Shortcut
        icon="receipt"
        tone="price"
        label={text.orders}
        onPress={() => navigate('Orders')}
      />
      {SHELVES.map(({ shelf, ...look }) => (
        <Shortcut
          key={shelf}
          {...look}
          label={shelves[shelf]}
          onPress={() => navigate('Library', { shelf })}
        />
      ))}
      <Shortcut
        icon="sparkles"
        tone="primary"
        label={text.preferences}
        onPress={() => navigate('Preferences')}
      />
      {isCreator && (
        <Shortcut icon="film" tone="muted" label={text.drafts} onPress={() => navigate('Drafts')} />
      )}
      <Shortcut icon="log-out-outline" tone="danger" label={text.signOut} onPress={signOut} />
    </Row>
  );
}

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

function Shortcut({ icon, tone, label, onPress }: ShortcutProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.shortcut}>
      <IconDisc name={icon} size={32} tone={tone} />
      <Text variant="caption" weight="600" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.lg, paddingTop: space.lg },
  shortcut: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 10,
    paddingHorizontal: 2,
  },
});

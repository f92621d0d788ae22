import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Icon, Text, Touchable, type IconName } from '@/components';
import { space } from '@/constants';
import { commonMessages, makeStyles, useMessages } from '@/context';
import { useCartCount } from '@/features/cart/startup';
import { useOpenAsCreator } from '@/features/profile/startup';
import { useMyId } from '@/services/session';
import { openTab } from './openTab';
import type { TabRoutes } from './routes';
import { useMembersOnly } from './signIn';

type ItemName = keyof TabRoutes | 'Create';

const ITEMS: { name: ItemName; icon: IconName; activeIcon: IconName }[] = [
  { name: 'Feed', icon: 'home-outline', activeIcon: 'home' },
  { name: 'Search', icon: 'search-outline', activeIcon: 'search' },
  { name: 'Create', icon: 'add-circle-outline', activeIcon: 'add-circle' },
  { name: 'Cart', icon: 'cart-outline', activeIcon: 'cart' },
  { name: 'Profile', icon: 'person-outline', activeIcon: 'person' },
];

export function BottomBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { tabs: labels } = useMessages(commonMessages);
  const cartCount = useCartCount();
  const isVisitor = useMyId() === undefined;
  const create = useMembersOnly('create', useOpenAsCreator(), { name: 'Tabs' });

  const open = (name: ItemName): void => {
    if (name === 'Create') return create('Editor');
    if (isVisitor && name !== 'Feed') return openTab(name);
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {ITEMS.map(({ name, icon, activeIcon }) => {
        const active = state.routes[state.index]?.name === name;
        const tone = active ? 'primary' : 'muted';
        const count = name === 'Cart' ? cartCount : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            aria-label={count > 0 ? `${labels[name]}, ${count}` : labels[name]}
            onPress={() => open(name)}
            style={styles.item}
          >
            <View>
              <Icon name={active ? activeIcon : icon} size={24} tone={tone} />
              <Badge count={count} style={styles.badge} />
            </View>
            <Text
              variant="caption"
              tone={tone}
              weight={active ? '700' : '500'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {labels[name]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  item: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: { position: 'absolute', top: -space.xs, left: space.lg },
}));

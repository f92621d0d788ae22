import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Surface } from '@/context';
import { BottomBar } from './BottomBar';
import { screens } from './features';
import { FIXED_SURFACES, frameRoute } from './RouteFrame';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_NAMES = ['Feed', 'Search', 'Cart', 'Profile'] as const;

function renderBar(props: BottomTabBarProps): ReactElement {
  const current = TAB_NAMES[props.state.index];
  return (
    <Surface name={current && FIXED_SURFACES[current]}>
      <BottomBar {...props} />
    </Surface>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={renderBar}
      screenLayout={frameRoute}
      screenOptions={{ headerShown: false }}
    >
      {TAB_NAMES.map((name) => (
        <Tab.Screen key={name} name={name} component={screens[name]} />
      ))}
    </Tab.Navigator>
  );
}

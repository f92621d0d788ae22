import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { StackRoutes } from './routes';

export const Stack = createStackNavigator<StackRoutes>();

export const stackOptions: StackNavigationOptions = {
  headerShown: false,
  // In a browser a card would grow with its content, and push the footer out of sight.
  cardStyle: { flex: 1 },
};

export { CodeScreen } from './screens/CodeScreen';
export { PreferencesScreen } from './screens/PreferencesScreen';
export { SignInScreen } from './screens/SignInScreen';

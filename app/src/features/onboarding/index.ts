import type { Feature } from '@/navigation';
import { CodeScreen } from './screens/CodeScreen';
import { PreferencesScreen } from './screens/PreferencesScreen';
import { SignInScreen } from './screens/SignInScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const onboardingFeature: Feature = {
  screens: {
    Welcome: WelcomeScreen,
    SignIn: SignInScreen,
    Code: CodeScreen,
    Preferences: PreferencesScreen,
  },
};

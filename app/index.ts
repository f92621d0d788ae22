import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/App';
import { watchForeground } from '@/services/foreground';
import { watchConnection } from '@/services/online';

void preventAutoHideAsync();
watchConnection();
watchForeground();
registerRootComponent(App);

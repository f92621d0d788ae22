import type { Feature } from '@/navigation';
import { SearchScreen } from './screens/SearchScreen';

export const searchFeature: Feature = { screens: { Search: SearchScreen } };

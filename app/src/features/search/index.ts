import type { Feature } from '@/navigation';
import { SearchScreen } from './screens/SearchScreen';

export { ReadingNotice } from './parts/ReadingNotice';
export { reinterpretationOf } from './reinterpretation';

export const searchFeature: Feature = { screens: { Search: SearchScreen } };

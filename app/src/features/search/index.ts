export { ReadingNotice } from './parts/ReadingNotice';
export { reinterpretationOf } from './reinterpretation';
export { SearchScreen } from './screens/SearchScreen';

// Import this where a test opens the whole app, or a deferred sheet. Compiling every feature inside
// a test would count against its time limit.
import '@/App';
import { later } from '@/navigation/later';
import '@/navigation/laterParts';

beforeAll(later.preload);

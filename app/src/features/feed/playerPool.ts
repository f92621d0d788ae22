import { onSignOut } from '@/services/session';
import { videoCache } from '@/services/videoCache';
import { PlayerPool } from './logic/PlayerPool';

export const playerPool = new PlayerPool(3);

// Not awaited: the players go only once the signed-in screens have.
onSignOut(() => void Promise.allSettled([playerPool.emptied().then(videoCache.clear)]));

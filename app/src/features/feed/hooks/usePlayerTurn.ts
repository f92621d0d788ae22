import { useEffect, useId, useSyncExternalStore } from 'react';
import type { Need } from '../logic/PlayerPool';
import { playerPool } from '../playerPool';

/** Whether this card may have a player now. It must render one only while this is true. */
export function usePlayerTurn(need: Need | null): boolean {
  const cardId = useId();
  const isAllowed = useSyncExternalStore(playerPool.subscribe, () => playerPool.allows(cardId));
  const hasPlayer = isAllowed && need !== null;
  useEffect(() => (need ? playerPool.claim(cardId, need) : undefined), [cardId, need]);
  useEffect(() => (hasPlayer ? playerPool.hold(cardId) : undefined), [cardId, hasPlayer]);
  return hasPlayer;
}

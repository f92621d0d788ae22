import { useRef, useState } from 'react';

const GLANCE_MS = 1500;

/** Whether the last two turns came within a glance of each other. */
export function useSkimming(): { isSkimming: boolean; noteTurn: () => void } {
  const [isSkimming, setSkimming] = useState(false);
  const turnedAt = useRef(0);
  const noteTurn = (): void => {
    setSkimming(Date.now() - turnedAt.current < GLANCE_MS);
    turnedAt.current = Date.now();
  };
  return { isSkimming, noteTurn };
}

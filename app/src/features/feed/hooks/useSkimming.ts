import { useEffect, useState } from 'react';

const GLANCE_MS = 1500;

interface Skimming {
  /** The card on screen has had more than a glance. */
  isResting: boolean;
  /** The card before it had no more than a glance, and so far nor has this one. */
  isSkimming: boolean;
  noteTurn: () => void;
}

export function useSkimming(hasStarted: boolean): Skimming {
  const [glances, setGlances] = useState(1);
  useEffect(() => {
    if (!hasStarted) return undefined;
    const timer = setTimeout(() => setGlances(0), GLANCE_MS);
    return () => clearTimeout(timer);
  }, [hasStarted, glances]);
  return {
    isResting: glances === 0,
    isSkimming: glances > 1,
    noteTurn: () => setGlances((count) => count + 1),
  };
}

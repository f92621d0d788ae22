import type { ReactNode } from 'react';
import type { Step } from '../logic/paging';

export interface PagerInputProps {
  isEnabled: boolean;
  onStep: (step: Step) => void;
  children: ReactNode;
}

/** Ways to turn the page other than by touch. A phone needs none. */
export function PagerInput({ children }: PagerInputProps): ReactNode {
  return children;
}

import type { ReactNode } from 'react';

import { Action } from './Action';
import { Tag } from './Tag';

interface RetirementProps {
  active: boolean;
  setActive(active: boolean): Promise<unknown>;
}

/** Stops the editor from offering a preset or recipe, or offers it again. */
export function Retirement({ active, setActive }: RetirementProps): ReactNode {
  return (
    <>
      {!active && <Tag label={{ en: 'Retired', ko: '제공 중단' }} tone="waiting" />}
      <Action
        label={active ? { en: 'Retire', ko: '제공 중단' } : { en: 'Bring back', ko: '다시 제공' }}
        run={() => setActive(!active)}
      />
    </>
  );
}

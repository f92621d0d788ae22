import type { Localized } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { useTranslator } from '../text/language';

interface IntroProps {
  hint: Localized;
  /** The page's own controls. */
  children?: ReactNode;
}

export function Intro({ hint, children }: IntroProps): ReactNode {
  const { t } = useTranslator();
  return (
    <div className="row">
      <p className="muted grow">{t(hint)}</p>
      {children}
    </div>
  );
}

import type { Localized } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { useTranslator } from '../text/language';

interface SummaryProps {
  title: Localized | string;
  detail: Localized | string;
  /** Tags and buttons, at the end of the row. */
  children?: ReactNode;
}

export function Summary({ title, detail, children }: SummaryProps): ReactNode {
  const { t } = useTranslator();
  return (
    <div className="row">
      <div className="grow">
        <strong>{t(title)}</strong>
        <p className="muted">{t(detail)}</p>
      </div>
      {children}
    </div>
  );
}

import type { ReactNode } from 'react';

import { messageOf } from '../services/api';
import { useTranslator } from '../text/language';

export function Problem({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslator();
  if (!error) return null;
  return (
    <p className="problem" role="alert">
      {t(messageOf(error))}
    </p>
  );
}

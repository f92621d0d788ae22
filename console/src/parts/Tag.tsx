import type { Localized } from '@bogosa/contract';
import type { ReactNode } from 'react';

import { useTranslator } from '../text/language';

interface TagProps {
  label: Localized;
  tone?: 'good' | 'waiting' | 'bad' | 'neutral';
}

export function Tag({ label, tone = 'neutral' }: TagProps): ReactNode {
  const { t } = useTranslator();
  return <span className={`tag ${tone}`}>{t(label)}</span>;
}

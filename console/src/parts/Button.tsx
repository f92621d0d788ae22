import type { Localized } from '@bogosa/contract';
import type { ComponentProps, ReactNode } from 'react';

import { useTranslator } from '../text/language';

export interface ButtonProps extends ComponentProps<'button'> {
  label: Localized | string;
  look?: 'primary' | 'danger' | 'plain' | 'chip';
}

export function Button({ label, look, ...rest }: ButtonProps): ReactNode {
  const { t } = useTranslator();
  return (
    <button type="button" className={look} {...rest}>
      {t(label)}
    </button>
  );
}

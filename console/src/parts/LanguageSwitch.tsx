import type { ReactNode } from 'react';

import { useLanguage } from '../text/language';
import { Button } from './Button';

const OWN_NAME = { en: 'English', ko: '한국어' };

export function LanguageSwitch(): ReactNode {
  const other = useLanguage().language === 'en' ? 'ko' : 'en';
  return (
    <Button
      label={OWN_NAME[other]}
      lang={other}
      look="plain"
      onClick={() => useLanguage.setState({ language: other })}
    />
  );
}

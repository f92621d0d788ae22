import { api } from '@bogosa/contract';
import { type ReactNode, useEffect, useState } from 'react';

import { ActionLog } from './pages/ActionLog';
import { Launch } from './pages/Launch';
import { Members } from './pages/Members';
import { Orders, UrgentCount } from './pages/orders/Orders';
import { Payouts } from './pages/Payouts';
import { Preferences } from './pages/Preferences';
import { Presets } from './pages/Presets';
import { Products } from './pages/Products';
import { Recipes } from './pages/Recipes';
import { Refunds } from './pages/Refunds';
import { Renders } from './pages/Renders';
import { Reports } from './pages/Reports';
import { Words } from './pages/Words';
import { Takings } from './pages/Takings';
import { Action } from './parts/Action';
import { LanguageSwitch } from './parts/LanguageSwitch';
import { hasUnsavedForm, mayLeave } from './parts/unsaved';
import { call, forgetSession } from './services/api';
import { common } from './text/common';
import { useTranslator } from './text/language';

const PAGES = [
  { hash: '#reports', Page: Reports, title: { en: 'Reports', ko: '신고' } },
  { hash: '#orders', Page: Orders, title: { en: 'Orders', ko: '주문' } },
  { hash: '#members', Page: Members, title: { en: 'Members', ko: '회원' } },
  { hash: '#products', Page: Products, title: { en: 'Products', ko: '상품' } },
  { hash: '#takings', Page: Takings, title: { en: 'Takings', ko: '매출' } },
  { hash: '#payouts', Page: Payouts, title: { en: 'Payouts', ko: '정산' } },
  { hash: '#refunds', Page: Refunds, title: { en: 'Stuck refunds', ko: '지연된 환불' } },
  { hash: '#renders', Page: Renders, title: { en: 'Failed renders', ko: '실패한 영상 처리' } },
  { hash: '#preferences', Page: Preferences, title: { en: 'Preference items', ko: '관심사 항목' } },
  { hash: '#presets', Page: Presets, title: { en: 'Presets', ko: '프리셋' } },
  { hash: '#recipes', Page: Recipes, title: { en: 'Recipes', ko: '레시피' } },
  { hash: '#words', Page: Words, title: { en: 'Refused words', ko: '금칙어' } },
  { hash: '#launch', Page: Launch, title: { en: 'Launch', ko: '오픈 준비' } },
  { hash: '#log', Page: ActionLog, title: { en: 'Action log', ko: '작업 기록' } },
] as const;

/** The page's address, which Back and a reload may not take from under a form without asking. */
function useHash(): string {
  const [hash, setHash] = useState(location.hash);
  useEffect(() => {
    const listening = new AbortController();
    const follow = ({ oldURL }: HashChangeEvent): void =>
      mayLeave() ? setHash(location.hash) : history.pushState(null, '', oldURL);
    const warn = (leaving: Event): unknown => hasUnsavedForm() && leaving.preventDefault();
    addEventListener('hashchange', follow, { signal: listening.signal });
    addEventListener('beforeunload', warn, { signal: listening.signal });
    return () => listening.abort();
  }, []);
  return hash;
}

/** On a narrow screen the links scroll sideways. */
function bringIntoView(link: HTMLElement | null): void {
  link?.scrollIntoView({ inline: 'center', block: 'nearest' });
}

export function Shell(): ReactNode {
  const { t } = useTranslator();
  const hash = useHash();
  const current = PAGES.find((page) => page.hash === hash) ?? PAGES[0];

  return (
    <div className="shell">
      <header className="sidebar">
        <p className="brand">{t(common.brand)}</p>
        <nav>
          {PAGES.map((page) => (
            <a
              key={page.hash}
              href={page.hash}
              ref={page === current ? bringIntoView : undefined}
              aria-current={page === current ? 'page' : undefined}
            >
              {t(page.title)}
              {page.Page === Orders && <UrgentCount />}
            </a>
          ))}
        </nav>
        <div className="account">
          <LanguageSwitch />
          <Action
            label={{ en: 'Sign out', ko: '로그아웃' }}
            look="plain"
            run={() => call(api.signOutOperator).finally(forgetSession)}
          />
        </div>
      </header>
      <main className="stack">
        <h1>{t(current.title)}</h1>
        <current.Page />
      </main>
    </div>
  );
}

import { type ReactNode, useState } from 'react';

import { Chips } from '../parts/Chips';
import { Payees } from './payouts/Payees';
import { PayoutSearch } from './payouts/PayoutList';
import { Runs } from './payouts/Runs';

const VIEWS = {
  runs: { en: 'Runs', ko: '정산 회차' },
  owed: { en: 'Owed', ko: '지급 대상' },
  unverified: { en: 'To verify', ko: '계좌 확인 전' },
  all: { en: 'Everyone', ko: '전체 회원' },
  search: { en: 'Find a payout', ko: '지급 내역 찾기' },
};

export function Payouts(): ReactNode {
  const [view, setView] = useState<keyof typeof VIEWS>('runs');
  return (
    <>
      <Chips labels={VIEWS} chosen={view} onChoose={setView} />
      {view === 'runs' ? <Runs /> : view === 'search' ? <PayoutSearch /> : <Payees filter={view} />}
    </>
  );
}

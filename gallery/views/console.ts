import type { Stage } from '../stage';
import { press, type Step, type, view, type View } from './view';

const PAGES = [
  'reports',
  'orders',
  'members',
  'products',
  'takings',
  'payouts',
  'refunds',
  'renders',
  'preferences',
  'presets',
  'recipes',
  'words',
  'launch',
  'log',
];

const openFirstOrder: Step = (page) => page.locator('summary').first().click();

export function consoleViews({ operator }: Stage): View[] {
  const signIn: Step = (page) =>
    page.addInitScript(
      (session) =>
        sessionStorage.setItem('bogosa.operator', JSON.stringify({ state: { session } })),
      { name: operator.name, token: operator.token },
    );
  const signedIn = (name: string, page: string, ...steps: Step[]): View => ({
    ...view(`console-${name}`, null, `/admin/#${page}`, ...steps),
    before: signIn,
  });
  return [
    view('console-sign-in', null, '/admin/'),
    ...PAGES.map((page) => signedIn(page, page)),
    {
      ...signedIn('order', 'orders', openFirstOrder),
      scroll: (page) =>
        page
          .locator('details')
          .first()
          .evaluate((details) => details.scrollIntoView()),
    },
    signedIn('order-refund', 'orders', openFirstOrder, press(/^(Refund units|수량 골라)/)),
    signedIn(
      'member-reports',
      'members',
      type('watch_deals', 'searchbox'),
      press(/^(Show reports|신고 내역)/),
    ),
    signedIn('policies', 'launch', (page) => page.locator('li button').first().click()),
    signedIn('payouts-run', 'payouts', (page) =>
      page
        .getByRole('button', { name: /^(Show payouts|내역 보기)/ })
        .first()
        .click(),
    ),
    signedIn('payouts-paying', 'payouts', press(/^(Mark all paid|모두 지급 완료)/)),
    signedIn('payouts-owed', 'payouts', press(/^(Owed|지급 대상)/)),
    signedIn('recipe-form', 'recipes', press(/^(New recipe|새 레시피)/)),
  ];
}

// The addresses that the app stores ask for. They need no script, no sign-in and no web build.
import {
  endpoint,
  factsOf,
  type Language,
  type Localized,
  NOT_PUBLISHED,
  POLICY_TITLES,
} from '@bogosa/contract';
import escapeHtml from 'escape-html';

import type { Db } from '../../platform/db';
import { languageOf } from '../../platform/http/failures';
import { route, type Route } from '../../platform/http/route';
import { readMarketplace, readPolicies } from './texts';

const TITLES = {
  ...POLICY_TITLES,
  support: { en: 'Support', ko: '고객센터' },
  'delete-account': { en: 'Deleting your account', ko: '회원 탈퇴 안내' },
} satisfies Record<string, Localized>;
type PageName = keyof typeof TITLES;

const HOW_TO_DELETE: Localized = {
  en: `1. Sign in to Bogosa, in the app or on this site.
2. Open Profile, then Settings.
3. Choose Delete account, and confirm.

Your contact, profile, videos, products, comments, messages, addresses and bank account are erased at once. Records of orders, earnings and payouts are kept, without your name or address.

Orders that are under way have to end first. If you cannot sign in, contact support.`,
  ko: `1. 앱이나 이 사이트에서 보고사에 로그인해요.
2. 프로필에서 설정을 열어요.
3. 회원 탈퇴를 누르고 확인해요.

연락처, 프로필, 영상, 상품, 댓글, 메시지, 배송지, 정산 계좌는 바로 지워져요. 주문, 수익, 지급 기록은 이름과 주소 없이 보관돼요.

진행 중인 주문이 있으면 끝난 뒤에 탈퇴할 수 있어요. 로그인할 수 없다면 고객센터에 문의해 주세요.`,
};

const OPEN_APP: Localized = { en: 'Open Bogosa', ko: '보고사 열기' };

const STYLE = `:root{color-scheme:light dark;font:16px/1.6 system-ui,sans-serif}
body{max-width:680px;margin:auto;padding:16px}h1{font-size:24px}
p{white-space:pre-wrap;overflow-wrap:anywhere}dt{font-weight:600}dd{margin:0 0 8px}
nav{display:flex;flex-wrap:wrap;gap:0 20px;margin-top:24px;border-top:1px solid GrayText}
a{display:flex;align-items:center;min-height:44px}`;

async function writeBody(db: Db, name: PageName, language: Language): Promise<string> {
  const paragraph = (text: string): string =>
    `<p>${escapeHtml(text || NOT_PUBLISHED[language])}</p>`;
  if (name === 'delete-account') return paragraph(HOW_TO_DELETE[language]);
  if (name !== 'support') return paragraph((await readPolicies(db))[name]);
  const { business, supportContact } = await readMarketplace(db);
  const rows = factsOf(business, supportContact).map(
    ([label, value]) => `<dt>${label[language]}</dt><dd>${escapeHtml(value)}</dd>`,
  );
  return rows.length > 0 ? `<dl>${rows.join('')}</dl>` : paragraph('');
}

async function writePage(db: Db, name: PageName, language: Language): Promise<string> {
  const title = TITLES[name][language];
  const links = Object.entries(TITLES)
    .filter(([other]) => other !== name)
    .map(([other, label]) => `<a href="/legal/${other}">${label[language]}</a>`);
  return `<!doctype html><html lang="${language}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${title} · Bogosa</title><style>${STYLE}</style>
<main><h1>${title}</h1>${await writeBody(db, name, language)}</main>
<nav><a href="/app/">${OPEN_APP[language]}</a>${links.join('')}</nav></html>`;
}

export function publicPages(db: Db): Route[] {
  return (Object.keys(TITLES) as PageName[]).map((name) =>
    route(
      endpoint({
        summary: TITLES[name].en,
        method: 'get',
        path: `/legal/${name}`,
        access: 'public',
        produces: 'text/html',
      }),
      async ({ request, response }) => {
        const page = await writePage(db, name, languageOf(request));
        response.set('Cache-Control', 'no-cache').vary('Accept-Language').send(page);
      },
    ),
  );
}

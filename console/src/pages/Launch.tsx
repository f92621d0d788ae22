import { api, LAUNCH_STEPS, type LaunchStep, type Localized, type Page } from '@bogosa/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { DialogButton } from '../parts/Dialog';
import { Intro } from '../parts/Intro';
import { PagedList } from '../parts/PagedList';
import { Problem } from '../parts/Problem';
import { Summary } from '../parts/Summary';
import { Tag } from '../parts/Tag';
import { call } from '../services/api';
import { common } from '../text/common';
import { BusinessForm, PoliciesForm, SupportForm, type Written } from './LaunchForms';

interface Step {
  title: Localized;
  detail: Localized;
  Form?(props: Written & { onClose(): void }): ReactNode;
}

const STEPS: Record<LaunchStep, Step> = {
  policies: {
    title: { en: 'Terms and privacy policy', ko: '이용약관과 개인정보 처리방침' },
    detail: {
      en: 'Public at /legal/terms and /legal/privacy. Members agree to each new version.',
      ko: '/legal/terms, /legal/privacy에 공개돼요. 바뀔 때마다 회원이 다시 동의해요.',
    },
    Form: PoliciesForm,
  },
  support: {
    title: { en: 'Support contact', ko: '고객센터 연락처' },
    detail: {
      en: 'Public at /legal/support, and shown in the app.',
      ko: '/legal/support와 앱에 보여요.',
    },
    Form: SupportForm,
  },
  business: {
    title: { en: "The marketplace's business details", ko: '운영사 사업자 정보' },
    detail: {
      en: 'Shown on every product, and before Pay.',
      ko: '모든 상품과 결제 전 화면에 보여요.',
    },
    Form: BusinessForm,
  },
  words: {
    title: { en: 'Refused words', ko: '금칙어' },
    detail: {
      en: 'The list starts empty. Add yours under Refused words.',
      ko: '처음에는 비어 있어요. 금칙어 메뉴에서 추가해 주세요.',
    },
  },
  payments: {
    title: { en: 'A real payment provider', ko: '실제 결제사' },
    detail: {
      en: 'Set PAYMENT_PROVIDER. The local one takes no money.',
      ko: 'PAYMENT_PROVIDER를 설정해 주세요. 테스트 결제로는 돈이 들어오지 않아요.',
    },
  },
  codes: {
    title: { en: 'A way to send sign-in codes', ko: '인증번호 발송' },
    detail: {
      en: 'Set CODE_SENDER for phones, or SMTP_URL for e-mail.',
      ko: '문자는 CODE_SENDER, 이메일은 SMTP_URL을 설정해 주세요.',
    },
  },
  address: {
    title: { en: 'A public address', ko: '공개 주소' },
    detail: {
      en: 'Set PUBLIC_URL to an https address.',
      ko: 'PUBLIC_URL을 https 주소로 설정해 주세요.',
    },
  },
  production: {
    title: { en: 'Production mode', ko: '운영 모드' },
    detail: {
      en: 'Set NODE_ENV=production, on a database without the demo shop.',
      ko: '데모 상점이 없는 데이터베이스에서 NODE_ENV=production으로 실행해 주세요.',
    },
  },
  sellers: {
    title: { en: "Every seller's business details", ko: '모든 판매자의 사업자 정보' },
    detail: {
      en: 'Sellers give them in Seller setup. Until then, their products say that they are missing.',
      ko: '판매자 등록 화면에서 입력해요. 입력하기 전에는 상품에 정보가 없다고 표시돼요.',
    },
  },
};

async function readWritten(): Promise<Written> {
  const [marketplace, policies] = await Promise.all([
    call(api.getMarketplace),
    call(api.getPolicies),
  ]);
  return { marketplace, policies };
}

async function readSteps(): Promise<Page<Step & { id: LaunchStep; isMissing: boolean }>> {
  const { missing } = await call(api.checkLaunch);
  const items = LAUNCH_STEPS.map((id) => ({ ...STEPS[id], id, isMissing: missing.includes(id) }));
  return { items, nextCursor: null };
}

export function Launch(): ReactNode {
  const { data: written, error } = useQuery({ queryKey: ['written'], queryFn: readWritten });
  return (
    <>
      <Intro
        hint={{
          en: 'What the server can check before you open to the public. The rest is in docs/launch.md.',
          ko: '공개하기 전에 서버가 확인할 수 있는 항목이에요. 나머지는 docs/launch.md에 있어요.',
        }}
      />
      <Problem error={error} />
      <PagedList queryKey={['launch']} load={readSteps} empty={common.none}>
        {({ title, detail, isMissing, Form }) => (
          <Summary title={title} detail={detail}>
            {isMissing ? (
              <Tag label={{ en: 'Missing', ko: '필요' }} tone="waiting" />
            ) : (
              <Tag label={{ en: 'Done', ko: '완료' }} tone="good" />
            )}
            {Form && written && (
              <DialogButton label={common.edit} title={title}>
                {(close) => <Form {...written} onClose={close} />}
              </DialogButton>
            )}
          </Summary>
        )}
      </PagedList>
    </>
  );
}

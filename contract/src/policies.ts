import * as yup from 'yup';

import { businessInputSchema, businessSchema, type Business } from './business';
import { formatPhone } from './contact';
import { endpoint } from './endpoint';
import { integer, shown, text } from './fields';
import { limits } from './limits';
import type { Localized } from './localized';

export const POLICY_TITLES = {
  terms: { en: 'Terms of service', ko: '이용약관' },
  privacy: { en: 'Privacy policy', ko: '개인정보 처리방침' },
} satisfies Record<string, Localized>;
export type PolicyKind = keyof typeof POLICY_TITLES;

export const NOT_PUBLISHED: Localized = {
  en: 'This has not been published yet.',
  ko: '아직 게시되지 않았어요.',
};

export const INTERMEDIARY_NOTICE: Localized = {
  en: 'Bogosa is an intermediary, and not a party to this sale. The seller offers and sells the product.',
  ko: '보고사는 통신판매중개자이며 통신판매의 당사자가 아니에요. 상품은 판매자가 등록하고 판매해요.',
};

export const BUSINESS_LABELS: Record<keyof Business, Localized> = {
  name: { en: 'Business name', ko: '상호' },
  representative: { en: 'Representative', ko: '대표자' },
  registrationNo: { en: 'Registration number', ko: '사업자등록번호' },
  mailOrderNo: { en: 'Mail-order number', ko: '통신판매업 신고번호' },
  address: { en: 'Address', ko: '주소' },
  phone: { en: 'Phone', ko: '전화번호' },
};

export type Fact = [label: Localized, value: string];

/** What is known of a business and how to reach it, as it is shown. */
export function factsOf(business: Business | null, supportContact?: string | null): Fact[] {
  const values = business && { ...business, phone: formatPhone(business.phone) };
  const facts = (Object.keys(BUSINESS_LABELS) as (keyof Business)[]).map((field): Fact => [
    BUSINESS_LABELS[field],
    values?.[field] ?? '',
  ]);
  const support: Fact = [{ en: 'Support', ko: '고객센터' }, supportContact ?? ''];
  return [...facts, support].filter(([, value]) => value !== '');
}

export const policyVersionField = integer(1, 2 ** 31 - 1);

const marketplaceSchema = yup.object({
  supportContact: shown.text.nullable(),
  business: businessSchema.nullable(),
  /** Of the terms and the privacy policy together. Null until they are published. */
  policyVersion: shown.integer.nullable(),
});
export type Marketplace = yup.InferType<typeof marketplaceSchema>;

const policiesSchema = yup.object({
  version: shown.integer.nullable(),
  terms: shown.text,
  privacy: shown.text,
});
export type Policies = yup.InferType<typeof policiesSchema>;

export const policiesInputSchema = yup.object({
  terms: text(limits.operator.policy).required(),
  privacy: text(limits.operator.policy).required(),
});

export const supportInputSchema = yup.object({
  supportContact: text(limits.operator.supportContact).required(),
});

export const LAUNCH_STEPS = [
  'policies',
  'support',
  'business',
  'words',
  'payments',
  'codes',
  'address',
  'production',
  'sellers',
] as const;
export type LaunchStep = (typeof LAUNCH_STEPS)[number];

export const policyCalls = {
  getMarketplace: endpoint({
    summary: "Read the marketplace's business details and support contact",
    method: 'get',
    path: '/marketplace',
    access: 'public',
    response: marketplaceSchema,
  }),
  getPolicies: endpoint({
    summary: 'Read the terms of service and the privacy policy',
    method: 'get',
    path: '/policies',
    access: 'public',
    response: policiesSchema,
  }),
  acceptPolicies: endpoint({
    summary:
      'Agree to that version, and confirm that you are 14 or over. 409 if there is a newer one',
    method: 'put',
    path: '/me/agreement',
    access: 'member',
    body: yup.object({ version: policyVersionField.required() }),
  }),
  publishPolicies: endpoint({
    summary: 'Publish the terms, the privacy policy or both. A changed text makes a new version',
    method: 'patch',
    path: '/admin/api/policies',
    access: 'operator',
    body: policiesInputSchema.partial(),
    response: policiesSchema,
  }),
  editMarketplace: endpoint({
    summary: "Change the marketplace's support contact or business details",
    method: 'patch',
    path: '/admin/api/marketplace',
    access: 'operator',
    body: supportInputSchema
      .partial()
      .shape({ business: businessInputSchema.default(undefined).optional() }),
    response: marketplaceSchema,
  }),
  checkLaunch: endpoint({
    summary: 'List what is still missing before opening to the public',
    method: 'get',
    path: '/admin/api/launch',
    access: 'operator',
    response: yup.object({ missing: shown.list(yup.string().oneOf(LAUNCH_STEPS).required()) }),
  }),
};

import * as yup from 'yup';

import { businessInputSchema, businessSchema } from './business';
import { contactField } from './contact';
import { endpoint, page, pageQuery } from './endpoint';
import { digitText, id, shown, text } from './fields';
import { limits } from './limits';
import type { Localized } from './localized';
import { policyVersionField } from './policies';

export const userSummarySchema = yup.object({
  id: shown.id,
  handle: shown.text,
  displayName: shown.text,
  avatarUrl: shown.text.nullable(),
});
export type UserSummary = yup.InferType<typeof userSummarySchema>;

/** The server gives these out, to a newcomer and in place of a deleted member's. Nobody chooses one. */
export function isRandomHandle(handle: string): boolean {
  return /^(user|deleted)_[0-9a-f]{12}$/.test(handle);
}

export function isDeletedMember({ handle }: { handle: string }): boolean {
  return isRandomHandle(handle) && handle.startsWith('deleted');
}

export const DELETED_MEMBER: Localized = { en: 'Deleted member', ko: '탈퇴한 회원' };

export const userSchema = userSummarySchema.shape({
  bio: shown.text,
  isCreator: shown.flag,
  isSeller: shown.flag,
  shopName: shown.text.nullable(),
  business: businessSchema.nullable(),
  /** The member has chosen a handle and a display name. */
  isComplete: shown.flag,
  createdAt: shown.time,
});
export type User = yup.InferType<typeof userSchema>;

export const profileSchema = userSchema.shape({
  followerCount: shown.integer,
  followingCount: shown.integer,
  /** The viewer follows this member. */
  isFollowed: shown.flag,
  /** The viewer has blocked this member. */
  isBlocked: shown.flag,
});
export type Profile = yup.InferType<typeof profileSchema>;

export const suspensionSchema = yup.object({ reason: shown.text, since: shown.time });
export type Suspension = yup.InferType<typeof suspensionSchema>;

export const SUSPENDED: Localized = {
  en: 'Your account is suspended. Your profile says why',
  ko: '이용이 정지된 계정이에요. 프로필에서 사유를 볼 수 있어요',
};

const tokensSchema = yup.object({ accessToken: shown.text, refreshToken: shown.text });
export type Tokens = yup.InferType<typeof tokensSchema>;

const signInSchema = tokensSchema.shape({ user: userSchema, isNew: shown.flag });
export type SignIn = yup.InferType<typeof signInSchema>;

const { handleMin, handleMax } = limits.profile;
const handleField = text(254)
  .transform((typed: unknown) =>
    typeof typed === 'string' ? typed.replace(/^@/, '').toLowerCase() : typed,
  )
  .matches(new RegExp(`^[a-z0-9_]{${handleMin},${handleMax}}$`), {
    message: {
      en: `Use ${handleMin} to ${handleMax} letters (a–z), digits or _`,
      ko: `영문 소문자, 숫자, _로 ${handleMin}~${handleMax}자를 입력해 주세요`,
    },
  });

const codeMessage = {
  en: `Enter the ${limits.code.digits}-digit code`,
  ko: `${limits.code.digits}자리 인증번호를 입력해 주세요`,
};
const codeField = digitText(40, /[\s-]/g)
  .required(codeMessage)
  .matches(new RegExp(`^\\d{${limits.code.digits}}$`), { message: codeMessage });

const refreshTokenBody = yup.object({ refreshToken: text(200).required() });

export const accountCalls = {
  requestCode: endpoint({
    summary:
      'Send a one-time code to a phone or an e-mail address. A 429 has `codeAgeMs` while the last code still works',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    body: yup.object({ contact: contactField }),
  }),
  verifyCode: endpoint({
    summary: 'Sign in with a one-time code',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    body: yup.object({
      contact: contactField,
      code: codeField,
      /** The version of the terms that the member agreed to by going on. */
      acceptedVersion: policyVersionField,
    }),
    response: signInSchema,
  }),
  refreshTokens: endpoint({
    summary: 'Get a new access token',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshTokenBody,
    response: tokensSchema,
  }),
  signOut: endpoint({
    summary: 'Revoke a refresh token',
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    body: refreshTokenBody,
  }),
  getMe: endpoint({
    summary: 'Read your own account',
    method: 'get',
    path: '/me',
    access: 'member',
    response: userSchema.shape({ isNew: shown.flag }),
  }),
  updateMe: endpoint({
    summary: 'Edit your profile',
    method: 'patch',
    path: '/me',
    access: 'member',
    body: yup.object({
      handle: handleField,
      displayName: text(limits.profile.displayName).notOneOf([''], {
        en: 'Enter a name',
        ko: '이름을 입력해 주세요',
      }),
      bio: text(limits.profile.bio),
    }),
    response: userSchema,
  }),
  setAvatar: endpoint({
    summary: 'Use an uploaded photo as your avatar, or none',
    method: 'put',
    path: '/me/avatar',
    access: 'member',
    body: yup.object({ imageId: id().defined().nullable() }),
    response: userSchema,
  }),
  becomeCreator: endpoint({
    summary: 'Turn on creator mode',
    method: 'post',
    path: '/me/creator',
    access: 'member',
    response: userSchema,
  }),
  setUpSeller: endpoint({
    summary: 'Open or rename your shop. Business details that are left out stay as they are',
    method: 'put',
    path: '/me/seller',
    access: 'member',
    body: yup.object({
      shopName: text(limits.profile.shopName).required(),
      business: businessInputSchema.optional().default(undefined),
    }),
    response: userSchema,
  }),
  deleteAccount: endpoint({
    summary:
      'Delete your account. 409 `open_orders` while an order is under way; 409 `unpaid_earnings` until they are forfeited',
    method: 'delete',
    path: '/me',
    access: 'member',
    query: yup.object({ forfeitEarnings: yup.boolean() }),
  }),
  getProfile: endpoint({
    summary: "Read a member's profile",
    method: 'get',
    path: '/users/:id',
    access: 'visitor',
    response: profileSchema,
  }),
  follow: endpoint({
    summary: 'Follow a member',
    method: 'put',
    path: '/users/:id/follow',
    access: 'member',
  }),
  unfollow: endpoint({
    summary: 'Stop following a member',
    method: 'delete',
    path: '/users/:id/follow',
    access: 'member',
  }),
  block: endpoint({
    summary: 'Keep a member out of your messages, comments, live chats and followers',
    method: 'put',
    path: '/users/:id/block',
    access: 'member',
  }),
  unblock: endpoint({
    summary: 'Unblock a member',
    method: 'delete',
    path: '/users/:id/block',
    access: 'member',
  }),
  listBlocked: endpoint({
    summary: 'List the members you have blocked',
    method: 'get',
    path: '/me/blocks',
    access: 'member',
    query: pageQuery,
    response: page(userSummarySchema),
  }),
};

import { randomUUID } from 'node:crypto';

import type { Stage } from '../stage';
import { bothEnds, goOffline, press, type Step, type, view, type View } from './view';

const sendCode = press(/^(Send code|인증번호 받기)/);
const typeNewContact: Step = (page) => type(`${randomUUID().slice(0, 8)}@example.com`)(page);
const search = (text: string): Step => type(text, 'searchbox');

export function memberViews(stage: Stage): View[] {
  const { shopper, creator, newcomer, newShopper, conversation, premiere, extremes } = stage;
  return [
    view('welcome', null, 'welcome'),
    view('sign-in', null, 'sign-in', type('010-12'), sendCode),
    view('sign-in-terms', null, 'sign-in', press(/^(Terms of service|이용약관)/)),
    view('sign-in-code', null, 'sign-in', typeNewContact, sendCode, type('000000')),
    view('preferences-first', newcomer, ''),
    view('preferences', shopper, 'preferences'),

    view('search', shopper, 'search'),
    view('search-videos', shopper, 'search', search('a')),
    view('search-products', shopper, 'search', search('e'), press(/^(Products|상품)/, 'tab')),
    view('search-creators', shopper, 'search', search('w'), press(/^(Creators|크리에이터)/, 'tab')),
    view('search-nothing', shopper, 'search', search('없는 물건')),

    view('profile-shopper', shopper, 'profile'),
    ...bothEnds(view('profile-creator', creator, 'profile')),
    view('profile-longest', extremes.member, 'profile'),
    view('profile-edit', creator, 'profile/edit'),
    view('member', shopper, `members/${creator.id}`),
    view('member-seller', shopper, `members/${stage.seller.id}`),
    view('member-menu', shopper, `members/${creator.id}`, press(/^(More|더 보기)$/)),
    view('member-longest', shopper, `members/${extremes.member.id}`),
    view('profile-suspended', stage.suspended, 'profile'),
    view('agreement', stage.yetToAgree, 'profile'),
    ...bothEnds(view('settings', shopper, 'settings')),
    view('reported', shopper, 'settings/reported'),
    view('settings-delete', shopper, 'settings', press(/^(Delete account|회원 탈퇴)/)),
    view('blocked', shopper, 'settings/blocked'),
    view('blocked-empty', newShopper, 'settings/blocked'),

    view('inbox', shopper, 'inbox'),
    view('inbox-empty', newShopper, 'inbox'),
    view('inbox-longest', extremes.buyer, 'inbox'),
    view('conversation', shopper, `conversations/${conversation.id}`),
    view('conversation-offline', shopper, `conversations/${conversation.id}`, goOffline),
    view('conversation-longest', extremes.buyer, `conversations/${extremes.conversation.id}`),
    view('live-chat', shopper, `live/${premiere.id}`),
    view('live-chat-host', creator, `live/${premiere.id}`),
  ];
}

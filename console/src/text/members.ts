import { DELETED_MEMBER, isDeletedMember } from '@bogosa/contract';

import { useLanguage } from './language';

/** `@handle`, after the display name if there is one. */
export function memberLabel(member: { handle: string; displayName?: string }): string {
  if (isDeletedMember(member)) return DELETED_MEMBER[useLanguage.getState().language];
  return `${member.displayName ?? ''} @${member.handle}`.trim();
}

import { DELETED_MEMBER, isDeletedMember, limits, tidyText } from '@bogosa/contract';
import { currentLanguage } from './language';

/** What a member is called on screen: their handle, until they choose a name. */
export function nameOf(user: { handle: string; displayName?: string | null }): string {
  if (isDeletedMember(user)) return DELETED_MEMBER[currentLanguage()];
  return tidyText(user.displayName ?? '', limits.profile.displayName) || user.handle;
}

/** What a member is called on screen: their handle, until they choose a name. */
export function nameOf(user: { handle: string; displayName?: string | null }): string {
  return user.displayName || user.handle;
}

import { api, type SignIn } from '@bogosa/contract';
import { isRefusal } from '@/services/api/errors';
import { send } from '@/services/api/http';
import { secrets } from '@/services/secrets';
import { clearSession, useSession } from './store';
import {
  forgetSession,
  getAccessToken,
  keepTokens,
  readRefreshToken,
  withAccessToken,
} from './tokens';

const UNREVOKED_TOKEN = 'unrevoked-token';

export async function startSession({ user, isNew, ...tokens }: SignIn): Promise<void> {
  await keepTokens(tokens);
  useSession.setState({ member: { ...user, isNew } });
}

/** Waits for the network only when there is a token but no saved member to show meanwhile. */
export async function restoreSession(): Promise<void> {
  const [refreshToken] = await Promise.all([readRefreshToken(), useSession.persist.rehydrate()]);
  void revokeLeftoverToken();
  if (!refreshToken) {
    if (useSession.getState().member) await clearSession();
  } else if (useSession.getState().member) {
    // Under way while the first screen renders. If it fails, the first request tries again.
    getAccessToken().catch(() => null);
  } else {
    const member = await withAccessToken((token) => send(api.getMe, {}, token)).catch(() => null);
    useSession.setState({ member });
  }
}

export async function signOut(): Promise<void> {
  const refreshToken = await readRefreshToken();
  if (refreshToken) await secrets.write(UNREVOKED_TOKEN, refreshToken);
  await forgetSession();
  await revokeLeftoverToken();
}

/** Signing out works offline; the server then hears of it once it can be reached. */
export async function revokeLeftoverToken(): Promise<void> {
  const refreshToken = await secrets.read(UNREVOKED_TOKEN);
  if (!refreshToken) return;
  const isAnswered = await send(api.signOut, { body: { refreshToken } }).then(
    () => true,
    (error: unknown) => isRefusal(error) && error.status !== 429,
  );
  if (isAnswered) await secrets.erase(UNREVOKED_TOKEN);
}

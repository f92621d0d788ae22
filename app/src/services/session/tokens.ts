import { api, SECOND_MS, type Tokens } from '@bogosa/contract';
import { jwtDecode } from 'jwt-decode';
import { commonMessages, currentLanguage } from '@/context';
import { ApiError } from '@/services/api/errors';
import { send } from '@/services/api/http';
import { secrets } from '@/services/secrets';
import { clearSession, useSession } from './store';

const REFRESH_TOKEN = 'refresh-token';
const RENEW_EARLY_MS = 30 * SECOND_MS;
/** A 429 or a 5xx says nothing about the token. */
const REFUSALS = [400, 401];

interface Claims {
  sub: string;
  iat: number;
  exp: number;
}

let renewal: Promise<string> | undefined;
/** Rises at each sign-out, so that an answer that arrives afterwards is dropped. */
let generation = 0;

const signedOut = (): ApiError =>
  new ApiError(401, 'signed_out', commonMessages[currentLanguage()].signedOut);

export function readRefreshToken(): Promise<string | null> {
  return secrets.read(REFRESH_TOKEN);
}

export async function keepTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
  const { iat, exp } = jwtDecode<Claims>(accessToken);
  // Counted from now rather than read off `exp`, since the device's clock may be wrong.
  const renewAt = Date.now() + (exp - iat) * SECOND_MS - RENEW_EARLY_MS;
  useSession.setState({ accessToken: { value: accessToken, renewAt }, wasRefused: false });
  await secrets.write(REFRESH_TOKEN, refreshToken);
}

function dropSession(): Promise<void> {
  generation += 1;
  renewal = undefined;
  return clearSession();
}

/** Ends the session on this device only. */
export async function forgetSession(): Promise<void> {
  await Promise.all([secrets.erase(REFRESH_TOKEN), dropSession()]);
}

// Left signed in, another tab would go on showing, and saving, the member's orders and addresses.
secrets.onErasedElsewhere(
  REFRESH_TOKEN,
  () => void (useSession.getState().member && dropSession()),
);

async function exchangeRefreshToken(): Promise<Tokens | null> {
  const refreshToken = await readRefreshToken();
  if (!refreshToken) return null;
  try {
    return await send(api.refreshTokens, { body: { refreshToken } });
  } catch (error) {
    if (error instanceof ApiError && REFUSALS.includes(error.status)) return null;
    throw error;
  }
}

async function renew(): Promise<string> {
  const startedIn = generation;
  const tokens = await exchangeRefreshToken();
  if (startedIn !== generation) throw signedOut();
  if (!tokens) {
    if (useSession.getState().member) {
      useSession.setState({ wasRefused: true });
      await forgetSession();
    }
    throw signedOut();
  }

  // Browser tabs share one refresh token, and another tab may have changed accounts.
  const { member } = useSession.getState();
  if (member && jwtDecode<Claims>(tokens.accessToken).sub !== member.id) {
    await clearSession();
    throw signedOut();
  }
  await keepTokens(tokens);
  return tokens.accessToken;
}

/** A usable access token other than `refused`. Callers that need a new one share one refresh. */
export function getAccessToken(refused?: string): Promise<string> {
  const { accessToken } = useSession.getState();
  if (accessToken && accessToken.value !== refused && Date.now() < accessToken.renewAt) {
    return Promise.resolve(accessToken.value);
  }
  renewal ??= renew().finally(() => (renewal = undefined));
  return renewal;
}

/** Runs a request with the token, and once more with a new token if it is answered 401. */
export async function withAccessToken<Answer>(
  request: (token: string) => Promise<Answer>,
): Promise<Answer> {
  const startedIn = generation;
  const token = await getAccessToken();
  try {
    return await request(token);
  } catch (error) {
    const mayRetry = error instanceof ApiError && error.status === 401 && startedIn === generation;
    if (!mayRetry) throw error;
    return request(await getAccessToken(token));
  }
}

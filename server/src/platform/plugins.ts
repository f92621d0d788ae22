import type { IncomingMessage } from 'node:http';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { Refusal } from './refusal';
import type { Settings } from './settings';
import { StartupError } from './startup-error';

/** Loads the default export of a module that a setting names, which must have these methods. */
export async function loadPlugin<Plugin>(
  setting: string,
  file: string,
  methods: readonly (keyof Plugin & string)[],
): Promise<Plugin> {
  const loaded = (await import(pathToFileURL(path.resolve(file)).href).catch((error: Error) => {
    throw new StartupError(`${setting} names ${file}, which did not load: ${error.message}`);
  })) as { default?: Plugin };
  const missing = methods.filter((method) => typeof loaded.default?.[method] !== 'function');
  if (!loaded.default || missing.length > 0) {
    throw new StartupError(
      `${setting}: the default export of ${file} lacks ${missing.join(', ')}.`,
    );
  }
  return loaded.default;
}

/** Where others can reach the server, nothing falls back to a local stand-in unasked. */
export function requireNamedPlugins(settings: Settings): void {
  if (settings.isPrivate) return;
  const missing = [
    !settings.codeSender && !settings.smtp && 'CODE_SENDER (or SMTP_URL)',
    !settings.paymentProvider && 'PAYMENT_PROVIDER',
  ].filter(Boolean);
  if (missing.length === 0) return;
  throw new StartupError(
    `Others can reach this server, so set ${missing.join(' and ')}: to your own module, or to "local" for testing.`,
  );
}

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

/** Guards a stand-in that is on by default against a tunnel or proxy that nobody declared. */
export function refuseIfForwarded(request: IncomingMessage): void {
  if (!Object.keys(request.headers).some((name) => FORWARDING_HEADER.test(name))) return;
  throw new Refusal(403, 'local_only', {
    en: 'This server is in test mode, which works on its own machine only',
    ko: '테스트 모드는 서버가 실행 중인 컴퓨터에서만 쓸 수 있어요',
  });
}

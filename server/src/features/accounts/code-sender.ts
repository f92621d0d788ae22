import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import { limits, MINUTE_MS, SECOND_MS } from '@bogosa/contract';
import nodemailer from 'nodemailer';

import { loadPlugin } from '../../platform/plugins';
import { isLoopback, LOCAL, type Settings } from '../../platform/settings';

/** Delivers a one-time code. `to` is a phone number in E.164, or a lower-case e-mail address. */
export interface CodeSender {
  send(to: string, code: string): Promise<void>;
}

export interface Channel extends CodeSender {
  /** The local sender, on because nothing else was named. */
  isDefault?: boolean;
}

export type Channels = Record<'phone' | 'email', Channel | undefined>;

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

function localSender(dataDir: string): CodeSender {
  return {
    async send(to, code) {
      const line = `${JSON.stringify({ to, code })}\n`;
      await appendFile(path.join(dataDir, 'outbox.jsonl'), line, { mode: 0o600 });
      process.stdout.write(`Sign-in code for ${to}: ${code}\n`);
    },
  };
}

function mailSender({ url, from }: { url: string; from: string }): CodeSender {
  const transport = nodemailer.createTransport({
    url,
    // Otherwise smtp:// goes on in the clear when STARTTLS is not offered, or is stripped on the way.
    requireTLS: !isLoopback(new URL(url).hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const minutes = limits.code.lifetimeMs / MINUTE_MS;
  return {
    async send(to, code) {
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject: '보고사 인증번호 · Your Bogosa code',
        text: `${code}\n\n인증번호는 ${minutes}분 동안 쓸 수 있어요.\nThis code works for ${minutes} minutes.\n`,
      });
    },
  };
}

export async function openChannels(settings: Settings): Promise<Channels> {
  const { codeSender, smtp, isPrivate, dataDir } = settings;
  const isDefault = codeSender === undefined && isPrivate;
  const local =
    isDefault || codeSender === LOCAL ? { ...localSender(dataDir), isDefault } : undefined;
  return {
    email: smtp ? mailSender(smtp) : local,
    phone:
      codeSender && codeSender !== LOCAL
        ? await loadPlugin<CodeSender>('CODE_SENDER', codeSender, ['send'])
        : local,
  };
}

import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { api, limits } from '@bogosa/contract';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { type Client, createClient, openShop, type Shop } from '../../../testing';
import { startPostgres } from '../../../testing/postgres';
import { type Environment, runCommand, startServerProcess } from '../../../testing/process';
import { readSettings } from '../../platform/settings';
import { startServer } from '../../server';

let shop: Shop;
beforeAll(async () => void (shop = await openShop()));
afterAll(() => shop.close());

/** Another server on the shop's data, with other settings. */
async function serverWith(env: Environment): Promise<Client> {
  const server = await startServer(readSettings({ ...shop.env, ...env }));
  onTestFinished(() => server.stop());
  return createClient(() => server.url);
}

describe('the command', () => {
  it('lists its commands in --help', async () => {
    const { stdout } = await runCommand(['--help'], {});
    for (const name of ['serve', 'operator', 'audit', 'backup', 'restore', 'openapi']) {
      expect(stdout).toMatch(new RegExp(`^  ${name} `, 'm'));
    }
  });

  it('says in one line why it cannot start', async () => {
    const failures: [Environment, RegExp][] = [
      [{ PORT: new URL(shop.url).port }, /^Port \d+ is taken\./],
      [{ PORT: 'eighty' }, /^PORT must be a whole number/],
      [{ NODE_ENV: 'production' }, /set CODE_SENDER .* and PAYMENT_PROVIDER/],
    ];
    for (const [env, message] of failures) {
      const { exitCode, stderr } = await runCommand(['serve'], { ...shop.env, ...env });
      expect(exitCode).toBe(1);
      expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(message)]);
    }
  });

  it('serves without ffmpeg, and says what that costs', async () => {
    const server = await startServerProcess({ ...shop.env, FFMPEG_PATH: 'not-installed' });
    expect(await server.stop()).toBe(0);
    expect(server.output()).toContain('ffmpeg is missing');
  });

  it('says so when it leaves the demo shop out', async () => {
    const server = await startServerProcess(shop.env, ['--demo']);
    await server.stop();
    expect(server.output()).toContain('The demo shop is left out');
  });

  it('makes an operator with a generated password, beside a running server', async () => {
    const { stdout } = await runCommand(['operator', 'add', 'jun'], shop.env);
    const password = /this once: (\S+)/.exec(stdout)?.[1] ?? '';
    const session = await shop.nobody.call(api.signInOperator, { body: { name: 'jun', password } });
    expect(session.name).toBe('jun');
  });
});

describe('sign-in codes', () => {
  /** A mail server that offers no STARTTLS, and a shop that reaches it by that name. */
  async function shopWithMail(host: string) {
    const passwords: unknown[] = [];
    const letters: { to: string[]; body: string }[] = [];
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      disableReverseLookup: true,
      onAuth({ username, password }, _session, done) {
        passwords.push(password);
        done(null, { user: username });
      },
      async onData(stream, { envelope }, done) {
        const [head = '', body = ''] = (await text(stream)).split('\r\n\r\n');
        const isEncoded = head.includes('Content-Transfer-Encoding: base64');
        const to = envelope.rcptTo.map(({ address }) => address);
        letters.push({ to, body: isEncoded ? Buffer.from(body, 'base64').toString() : body });
        done();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const { port } = smtp.server.address() as AddressInfo;
    const nobody = await serverWith({
      NODE_ENV: 'production',
      PAYMENT_PROVIDER: 'local',
      SMTP_URL: `smtp://shop:p%40ss@${host}:${port}`,
      MAIL_FROM: 'Bogosa <codes@example.test>',
    });
    return { smtp, nobody, letters, passwords };
  }

  it('are never sent in the clear to a mail server that is not named as loopback', async () => {
    const { smtp, nobody, letters, passwords } = await shopWithMail('0.0.0.0');
    onTestFinished(() => smtp.close());
    const unsent = await nobody.refusal(api.requestCode, { body: { contact: 'a@example.test' } });
    expect(unsent.status).toBe(503);
    expect([...letters, ...passwords]).toEqual([]);
  });

  it("go by e-mail through the owner's SMTP server, and a missing channel says so", async () => {
    const { smtp, nobody, letters, passwords } = await shopWithMail('127.0.0.1');
    await nobody.call(api.requestCode, { body: { contact: ' Mina@Example.test ' } });
    expect(passwords).toEqual(['p@ss']);
    expect(letters).toMatchObject([{ to: ['mina@example.test'] }]);
    const body = { contact: 'mina@example.test', code: letters[0]?.body.slice(0, 6) ?? '' };
    expect(await nobody.call(api.verifyCode, { body })).toMatchObject({ isNew: true });

    const byPhone = await nobody.refusal(api.requestCode, { body: { contact: '010-2222-3333' } });
    expect(byPhone.message).toMatch(/phone/i);

    await new Promise<void>((resolve) => smtp.close(resolve));
    const unsent = await nobody.refusal(api.requestCode, { body: { contact: 'b@example.test' } });
    expect(unsent.status).toBe(503);
  });

  it("go to phones through the owner's module, and never into the log", async () => {
    const [sender, sent] = [`${shop.env.DATA_DIR}/sms.mjs`, `${shop.env.DATA_DIR}/sms.json`];
    await writeFile(
      sender,
      `import { writeFile } from 'node:fs/promises';
       export default { send: (to, code) => writeFile('${sent}', JSON.stringify({ to, code })) };`,
    );
    const server = await startServerProcess({
      ...shop.env,
      CODE_SENDER: sender,
      LOG_LEVEL: 'http',
    });
    const nobody = createClient(() => server.url);

    const reply = await nobody.send(api.requestCode, { body: { contact: '010 4827 5916' } });
    const { to, code } = JSON.parse(await readFile(sent, 'utf8'));
    expect(to).toBe('+821048275916');
    const session = await nobody.call(api.verifyCode, { body: { contact: to, code } });
    const member = createClient(
      () => server.url,
      () => session.accessToken,
    );
    await member.call(api.listProducts, { query: { q: 'a private search' } });
    await member.call(api.updateMe, { body: { handle: 'log_reader', displayName: 'Reader' } });
    await member.call(api.becomeCreator);
    await member.call(api.savePayoutAccount, {
      body: { bankName: '국민은행', accountNumber: '93817264501928', holderName: 'Reader' },
    });
    await server.stop();

    const log = server.output();
    expect(log).toContain(`"requestId":"${reply.headers.get('X-Request-Id')}"`);
    expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
    const { accessToken, refreshToken } = session;
    for (const secret of ['48275916', accessToken, refreshToken, 'private', '93817264501928']) {
      expect(log).not.toContain(secret);
    }
  });
});

describe("a client's address", () => {
  const limit = limits.code.perAddressPerHour;
  let asked = 0;

  async function askerOn(env: Environment) {
    const CODE_SENDER = `${shop.env.DATA_DIR}/silent.mjs`;
    await writeFile(CODE_SENDER, 'export default { async send() {} };');
    const nobody = await serverWith({ CODE_SENDER, PAYMENT_PROVIDER: 'local', ...env });
    return async (forwardedFor: string) => {
      const body = { contact: `010-5000-${1000 + asked++}` };
      const headers = { 'X-Forwarded-For': forwardedFor };
      return (await nobody.send(api.requestCode, { body, headers })).status;
    };
  }

  it("is the proxy's own entry, whatever the client put before it", async () => {
    const askFrom = await askerOn({ TRUST_PROXY: '1' });
    for (let n = 0; n < limit; n++) expect(await askFrom('203.0.113.7')).toBe(204);
    expect(await askFrom('203.0.113.8, 203.0.113.7')).toBe(429);
    expect(await askFrom('203.0.113.8')).toBe(204);
  });

  it('cannot be forged when there is no proxy', async () => {
    const askFrom = await askerOn({});
    for (let n = 0; n < limit; n++) await askFrom(`203.0.113.${n % 250}`);
    expect(await askFrom('198.51.100.1')).toBe(429);
  });
});

it('finishes the requests in flight before it exits', async () => {
  const member = await shop.shopper();
  const server = await startServerProcess(shop.env);
  const slow = request(`${server.url}/me`, {
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${member.token()}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const stopped = server.stop();
  await expect.poll(server.output).toContain('Stopping');
  const [reply] = await once(slow.end(JSON.stringify({ bio: 'Sent during shutdown' })), 'response');

  expect(reply.statusCode).toBe(200);
  expect(await stopped).toBe(0);
  expect(await member.call(api.getMe)).toMatchObject({ bio: 'Sent during shutdown' });
});

it('is healthy only while its database answers', async () => {
  const cluster = await startPostgres();
  const server = await startServerProcess({ ...shop.env, DATABASE_URL: cluster.url });
  const health = async () => (await fetch(`${server.url}/health`)).status;

  expect(await health()).toBe(200);
  await cluster.restart();
  await expect.poll(health).toBe(200);
  await cluster.stop();
  await expect.poll(health).toBe(503);
  await server.kill();
});

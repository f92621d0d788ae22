import { openAsBlob } from 'node:fs';

import { DAY_MS } from '@bogosa/contract';

import type { Fixtures } from '../../../testing/clips';
import { firstRelease } from '../../../testing/release';
import { createSharedClock } from '../../../testing/shared-clock';
import { codeSentTo } from '../../../testing/sign-in';
import type { Storage } from '../../../testing/storage';
import { callerOf } from './caller';

export const OPERATOR = { name: 'first-operator', password: 'a long enough password' };

export type Release = Awaited<ReturnType<typeof startRelease>>;

/** The first release's server as a process, with its clock put back ten days. */
export async function startRelease(storage: Storage, files: Fixtures) {
  const clock = createSharedClock(files.path('.'));
  clock.jump(-10 * DAY_MS);
  const env = { ...storage.env, ...clock.env };
  const addOperator = ['operator', 'add', OPERATOR.name, '--password-stdin'];
  const added = await firstRelease.run(addOperator, env, OPERATOR.password);
  if (added.exitCode !== 0) throw new Error(added.stderr);

  let server = await firstRelease.serve(env);
  const url = () => server.url;
  const nobody = callerOf(url);
  const signInOperator = async () => (await nobody('POST /admin/api/session', OPERATOR)).token;
  let operatorToken = await signInOperator();
  const members = {};

  return {
    url,
    clock,
    members,
    operator: { call: callerOf(url, () => operatorToken) },
    clip: await files.clip('clip.mp4', { seconds: 3.2 }),
    async signIn(name: string) {
      const contact = `${name.toLowerCase()}@example.test`;
      await nobody('POST /auth/code', { contact });
      const code = await codeSentTo(env.DATA_DIR, contact);
      const { user, accessToken, refreshToken } = await nobody('POST /auth/verify', {
        contact,
        code,
      });
      const token = () => member.token;
      const upload = async (file: string) => {
        const form = new FormData();
        form.set('file', await openAsBlob(file), 'upload');
        return member.call('POST /media/upload', form);
      };
      const member = {
        ...{ id: user.id, contact, token: accessToken, refreshToken },
        ...{ call: callerOf(url, token), upload },
      };
      return (members[name] = member);
    },
    async restartAfter(ms: number, settings = {}) {
      await server.stop();
      clock.jump(ms);
      server = await firstRelease.serve({ ...env, ...settings });
      operatorToken = await signInOperator();
      for (const member of Object.values(members)) {
        const { refreshToken } = member;
        member.token = (await nobody('POST /auth/refresh', { refreshToken })).accessToken;
      }
    },
    stop: () => server.stop(),
  };
}

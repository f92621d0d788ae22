import { execFile, execFileSync, spawn } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { superviseChild, type RunningChild } from './children';
import { freePort } from './ports';
import { findProgram } from './programs';

export interface PostgresCluster {
  url: string;
  /** Stops it as a crash would, with no checkpoint, and starts it again on the same port. */
  restart(): Promise<void>;
  /** Stops it and deletes its data. */
  stop(): Promise<void>;
}

export interface PostgresOptions {
  /** Sync every commit to disk, as production does. Off by default, for speed. */
  durable?: boolean;
  port?: number;
}

/** PostgreSQL's immediate shutdown. */
const HALT = 'SIGQUIT';

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOfNobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
}

/** Starts a private, throw-away cluster on loopback from the system's PostgreSQL programs. */
export async function startPostgres(options: PostgresOptions = {}): Promise<PostgresCluster> {
  const initdb = findProgram('initdb');
  if (!initdb) throw new Error("PostgreSQL's server programs are missing. Run `npm run setup`.");

  const folder = await mkdtemp(join(tmpdir(), 'bogosa-postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(folder, user.uid, user.gid);
  const spawnOptions = { ...user, cwd: folder };

  // With the C locale, Korean text has no trigrams.
  const layout = ['--encoding=UTF8', '--locale=C.UTF-8', '--username=postgres', '--auth=trust'];
  await promisify(execFile)(initdb, ['-D', folder, '--no-sync', ...layout], spawnOptions);

  const port = options.port ?? (await freePort());
  const sync = options.durable ? 'on' : 'off';
  const parameters = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 300,
    lc_messages: 'C',
    fsync: sync,
    full_page_writes: sync,
  }).flatMap(([name, value]) => ['-c', `${name}=${value}`]);

  const launch = (): Promise<RunningChild> =>
    superviseChild(
      spawn(join(dirname(initdb), 'postgres'), ['-D', folder, ...parameters], spawnOptions),
      /ready to accept connections/,
      HALT,
    );
  let server = await launch();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart() {
      await server.end(HALT);
      server = await launch();
    },
    async stop() {
      await server.end(HALT);
      await rm(folder, { recursive: true, force: true });
    },
  };
}

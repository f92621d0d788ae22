import { freePort } from '../server/testing/ports';
import {
  type ServerEnvironment,
  type ServerProcess,
  startServerProcess,
} from '../server/testing/process';

/** Server processes of one shop, each of which comes back at its own address. */
export interface Fleet {
  urls: string[];
  /** kill -9, and then a new process. */
  crash(place: number): Promise<void>;
  /** Stops them, and gives all that they and their killed forerunners printed. */
  stop(): Promise<string>;
}

/** `nextEnv` gives the settings of each new process. */
export async function startFleet(size: number, nextEnv: () => ServerEnvironment): Promise<Fleet> {
  const start = (PORT?: string): Promise<ServerProcess> =>
    startServerProcess({ ...nextEnv(), PORT });
  const servers = await Promise.all(
    Array.from({ length: size }, async () => start(String(await freePort()))),
  );
  const everyProcess = [...servers];
  return {
    urls: servers.map((server) => server.url),
    async crash(place) {
      const victim = servers[place];
      if (!victim) throw new Error(`There is no server ${place}.`);
      await victim.kill();
      const successor = await start(victim.env.PORT);
      servers[place] = successor;
      everyProcess.push(successor);
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      return everyProcess.map((server) => server.output()).join('');
    },
  };
}

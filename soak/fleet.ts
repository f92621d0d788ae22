import {
  type ServerEnvironment,
  type ServerProcess,
  startServerProcess,
} from '../server/testing/process';

/** Server processes on the same data, each of which comes back at its own address. */
export interface Fleet {
  urls: string[];
  /** kill -9, and then a new process. */
  crash(place: number): Promise<void>;
  /** Stops them, and gives all that they and their killed forerunners printed. */
  stop(): Promise<string>;
}

export async function startFleet(size: number, env: ServerEnvironment): Promise<Fleet> {
  const servers = await Promise.all(Array.from({ length: size }, () => startServerProcess(env)));
  const everyProcess: ServerProcess[] = [...servers];
  return {
    urls: servers.map((server) => server.url),
    async crash(place) {
      const victim = servers[place];
      if (!victim) throw new Error(`There is no server ${place}.`);
      await victim.kill();
      const successor = await startServerProcess(victim.env);
      servers[place] = successor;
      everyProcess.push(successor);
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      return everyProcess.map((server) => server.output()).join('');
    },
  };
}

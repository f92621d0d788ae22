import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A loopback relay in front of a server, which a test can break. */
export interface Link {
  /** The same address, by way of the relay. */
  url: string;
  /** The connections that are open now pass nothing more, and nobody is told. New ones work. */
  silence(): void;
  /** Resets the open connections, and refuses new ones until `mend`. */
  cut(): void;
  mend(): void;
  close(): void;
}

export async function openLink(target: string): Promise<Link> {
  const address = new URL(target);
  const port = Number(address.port);
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return void near.destroy();
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from.on('error', () => {}).once('close', () => sockets.delete(from)));
      from.pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  address.port = String((relay.address() as AddressInfo).port);

  const cut = (): void => {
    isCut = true;
    sockets.forEach((socket) => socket.destroy());
  };
  return {
    url: address.href,
    silence: () => sockets.forEach((socket) => socket.unpipe()),
    cut,
    mend: () => void (isCut = false),
    close() {
      cut();
      relay.close();
    },
  };
}

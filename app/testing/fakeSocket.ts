import type { ServerEvents } from '@bogosa/contract';
import { Emitter } from './Emitter';

type Credentials = { token?: string };
type Auth = (present: (credentials: Credentials) => void) => void;

/** An in-memory socket with the real one's events. The test plays the server. */
class FakeSocket extends Emitter {
  connected = false;
  active = false;
  auth: Auth = (present) => present({});
  /** What the app has emitted, oldest first. */
  sent: { event: string; payload: unknown }[] = [];
  /** Decides which tokens the server lets in. */
  accepts: (token?: string) => boolean = Boolean;
  private responders = new Map<string, (payload: never) => unknown>();

  connect() {
    this.active = true;
    this.auth(({ token }) => {
      if (!this.active) return;
      this.connected = this.active = this.accepts(token);
      this.fire(this.connected ? 'connect' : 'connect_error');
    });
    return this;
  }

  disconnect() {
    this.active = false;
    this.drop();
    return this;
  }

  timeout() {
    return this;
  }

  emit(event: string, payload: unknown, acknowledge?: (answer: unknown) => void) {
    this.emitWithAck(event, payload).then(acknowledge, () => {});
    return this;
  }

  async emitWithAck(event: string, payload: unknown) {
    if (!this.connected) throw new Error('operation has timed out');
    this.sent.push({ event, payload });
    return this.responders.get(event)?.(payload as never);
  }

  /** Sets what the server does, and acknowledges, when the app emits `event`. */
  respond<Payload>(event: string, responder: (payload: Payload) => unknown) {
    this.responders.set(event, responder);
  }

  /** Sends the app an event. Wrap it in `act`. */
  push<Name extends keyof ServerEvents>(event: Name, ...payload: Parameters<ServerEvents[Name]>) {
    if (this.connected) this.fire(event, ...payload);
  }

  /** Loses the link until `connect` is called. */
  drop() {
    if (!this.connected) return;
    this.connected = false;
    this.fire('disconnect');
  }

  reset() {
    this.disconnect();
    this.sent = [];
    this.accepts = Boolean;
    this.responders.clear();
  }
}

export const fakeSocket = new FakeSocket();

export const io = (_url: string, { auth }: { auth: Auth }) => Object.assign(fakeSocket, { auth });

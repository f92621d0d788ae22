type Listener = (...payload: never[]) => void;

export class Emitter {
  private listeners = new Map<string, Set<Listener>>();

  on(event: string, listener: Listener) {
    this.listeners.set(event, (this.listeners.get(event) ?? new Set<Listener>()).add(listener));
    return this;
  }

  off(event: string, listener: Listener) {
    this.listeners.get(event)?.delete(listener);
    return this;
  }

  fire(event: string, ...payload: unknown[]) {
    for (const listener of [...(this.listeners.get(event) ?? [])])
      Reflect.apply(listener, undefined, payload);
  }
}

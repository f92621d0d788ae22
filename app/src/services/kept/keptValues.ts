import { createMemberStore, useSession, type MemberStore } from '@/services/session';
import { shelfOf, type Shelf } from './shelf';

export interface KeptValues<Value> {
  useValues: MemberStore<Record<string, Value>>;
  put: (key: string, value: Value) => void;
  remove: (key: string) => void;
}

/** The signed-in member's values of one kind. They outlive the app, but not a sign-out. */
export function createKeptValues<Value>(kind: string): KeptValues<Value> {
  const useValues = createMemberStore<Record<string, Value>>(() => ({}), { release: erase });
  let shelf: Shelf<Value> | undefined;
  let storing: Promise<unknown> = Promise.resolve();

  /** Runs in turn. A full disk costs the stored copy only. */
  function withShelf(work: (shelf: Shelf<Value>) => Promise<void>): Promise<unknown> {
    const own = shelf;
    storing = storing.then(() => own && work(own)).catch(() => undefined);
    return storing;
  }

  function loadFor(memberId: string): void {
    shelf = shelfOf(kind, memberId);
    useValues.setState({}, true);
    void withShelf(async (own) => {
      const stored = await own.read();
      if (own === shelf) useValues.setState((newer) => ({ ...stored, ...newer }));
    });
  }

  function erase(): Promise<unknown> {
    const erasing = withShelf(async (own) => own.remove(Object.keys(await own.read())));
    shelf = undefined;
    return erasing;
  }

  const signedIn = useSession.getState().member;
  if (signedIn) loadFor(signedIn.id);
  useSession.subscribe(({ member }, before) => {
    if (member && member.id !== before.member?.id) loadFor(member.id);
  });

  return {
    useValues,
    put(key, value) {
      // A refusal that comes after the sign-out would put the member's text back.
      if (!shelf) return;
      useValues.setState({ [key]: value });
      void withShelf((own) => own.put(key, value));
    },
    remove(key) {
      useValues.setState(({ [key]: _removed, ...rest }) => rest, true);
      void withShelf((own) => own.remove([key]));
    },
  };
}

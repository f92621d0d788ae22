import pLimit from 'p-limit';
import { createMemberStore, useSession, type MemberStore } from '@/services/session';
import { namespaceOf, type Namespace } from './namespace';

export interface PersistedMap<Value> {
  useValues: MemberStore<Record<string, Value>>;
  put: (key: string, value: Value) => void;
  remove: (key: string) => void;
}

/** The signed-in member's values of one kind. They outlive the app, but not a sign-out. */
export function createPersistedMap<Value>(kind: string): PersistedMap<Value> {
  const useValues = createMemberStore<Record<string, Value>>(() => ({}), { release: erase });
  let namespace: Namespace<Value> | undefined;
  const inTurn = pLimit(1);

  /** Runs in turn. A full disk costs the stored copy only. */
  function withNamespace(work: (namespace: Namespace<Value>) => Promise<void>): Promise<unknown> {
    const own = namespace;
    return inTurn(() => own && work(own)).catch(() => undefined);
  }

  function loadFor(memberId: string): void {
    namespace = namespaceOf(kind, memberId);
    useValues.setState({}, true);
    void withNamespace(async (own) => {
      const stored = await own.read();
      if (own === namespace) useValues.setState((newer) => ({ ...stored, ...newer }));
    });
  }

  function erase(): Promise<unknown> {
    const erasing = withNamespace(async (own) => own.remove(Object.keys(await own.read())));
    namespace = undefined;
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
      if (!namespace) return;
      useValues.setState({ [key]: value });
      void withNamespace((own) => own.put(key, value));
    },
    remove(key) {
      useValues.setState(({ [key]: _removed, ...rest }) => rest, true);
      void withNamespace((own) => own.remove([key]));
    },
  };
}

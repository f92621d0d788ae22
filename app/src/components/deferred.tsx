import { SECOND_MS } from '@bogosa/contract';
import { useQuery } from '@tanstack/react-query';
import {
  createElement,
  useEffect,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { commonMessages, currentLanguage } from '@/context';
import { QueryPlaceholder } from './QueryView';
import { Screen } from './Screen';
import { Sheet } from './Sheet';

type Frame<Props> = (placeholder: ReactNode, props: Props) => ReactElement;
type PropsOf<Component> = Component extends ComponentType<infer Props> ? Props : never;

/** By then the first videos have loaded. */
const PRELOAD_AFTER_MS = 15 * SECOND_MS;

const inScreen: Frame<unknown> = (placeholder) => <Screen scroll={false}>{placeholder}</Screen>;
export const inSheet: Frame<{ onClose: () => void }> = (placeholder, { onClose }) => (
  <Sheet visible title={commonMessages[currentLanguage()].loading} onClose={onClose}>
    {placeholder}
  </Sheet>
);

interface Deferred<Module> {
  /** Shows the module's component, or meanwhile, inside `frame`, why it cannot yet. */
  standIn<Name extends keyof Module>(
    component: Name,
    frame?: Frame<PropsOf<Module[Name]>>,
  ): (props: PropsOf<Module[Name]>) => ReactElement;
  /** Never rejects: a stand-in tries again when it shows. */
  preload(): Promise<unknown>;
}

const preloads: (() => Promise<unknown>)[] = [];

/** A module that the feed does not need. In a browser it is a script of its own. */
export function deferred<Module>(
  name: string,
  importModule: () => Promise<Module>,
): Deferred<Module> {
  let loaded: Module | undefined;
  const load = async (): Promise<true> => {
    loaded ??= await importModule();
    return true;
  };
  const preload = (): Promise<unknown> => load().catch(() => undefined);
  preloads.push(preload);

  return {
    preload,
    standIn: (component, frame = inScreen) =>
      function StandIn(props): ReactElement {
        // A phone has the module without a network.
        const query = useQuery({
          queryKey: ['module', name],
          queryFn: load,
          enabled: !loaded,
          networkMode: 'offlineFirst',
        });
        if (loaded && query.fetchStatus !== 'fetching')
          return createElement(loaded[component] as ComponentType, props as object);
        return frame(<QueryPlaceholder query={query} />, props);
      },
  };
}

let holds = 0;

/** Keeps `usePreloading` off the network until the returned function is called. */
export function holdPreloading(): () => void {
  holds += 1;
  return () => void (holds -= 1);
}

/** Fetches the deferred modules after a while, so that they open at once, and offline too. */
export function usePreloading(): void {
  useEffect(() => {
    const preloadAll = (): void => preloads.forEach((preload) => holds === 0 && preload());
    const timer = setInterval(preloadAll, PRELOAD_AFTER_MS);
    return () => clearInterval(timer);
  }, []);
}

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

const loaders: (() => Promise<unknown>)[] = [];

/**
 * Gives stand-ins for the components of a module that the feed does not need. In a browser, the
 * module's script is fetched when one of them first shows.
 */
export function deferred<Module>(name: string, importModule: () => Promise<Module>) {
  let loaded: Module | undefined;
  const load = async (): Promise<true> => {
    loaded = await importModule();
    return true;
  };
  loaders.push(load);

  return <Name extends keyof Module>(
    component: Name,
    frame: Frame<PropsOf<Module[Name]>> = inScreen,
  ) =>
    function Deferred(props: PropsOf<Module[Name]>): ReactElement {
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
    };
}

/** Fetches the deferred modules after a while, so that they open at once, and offline too. */
export function usePreloading(): void {
  useEffect(() => {
    const timer = setTimeout(
      () => void Promise.allSettled(loaders.map((load) => load())),
      PRELOAD_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, []);
}

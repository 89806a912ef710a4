import { startTransition, useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { Screen } from './Screen';
import { Skeleton } from './Skeleton';

type PropsOf<Component> = Component extends ComponentType<infer Props> ? Props & object : never;

const SCREEN_PLACEHOLDER = (
  <Screen title="">
    <Skeleton />
  </Screen>
);

/**
 * Renders `placeholder` until `loadModule` has resolved, and then its export `exportName`. A failed
 * import is thrown to the nearest error boundary. `React.lazy` would hold the placeholder for 300 ms.
 */
export function createLazyComponent<Module, Name extends keyof Module>(
  loadModule: () => Promise<Module>,
  exportName: Name,
  placeholder: ReactNode = SCREEN_PLACEHOLDER,
): ComponentType<PropsOf<Module[Name]>> {
  type Props = PropsOf<Module[Name]>;
  let loadedModule: Module | undefined;

  return function LazyComponent(props: Props): ReactNode {
    const [module, setModule] = useState(loadedModule);
    const [loadError, setLoadError] = useState<unknown>();

    useEffect(() => {
      if (module) return;
      loadModule().then((result) => {
        loadedModule = result;
        startTransition(() => setModule(result));
      }, setLoadError);
    }, [module]);

    if (loadError) throw loadError;
    if (!module) return placeholder;
    const Component = module[exportName] as ComponentType<Props>;
    return <Component {...props} />;
  };
}

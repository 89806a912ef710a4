import { lazy, type ComponentType } from 'react';

type PropsOf<Component> = Component extends ComponentType<infer Props> ? Props : never;

/** `React.lazy` for the export `exportName` of the module that `loadModule` imports. */
export function createLazyComponent<Module, Name extends keyof Module>(
  loadModule: () => Promise<Module>,
  exportName: Name,
): ComponentType<PropsOf<Module[Name]>> {
  return lazy(async () => ({
    default: (await loadModule())[exportName] as ComponentType<PropsOf<Module[Name]>>,
  }));
}

import {createElement, Suspense, use, type ComponentType, type FunctionComponent} from 'react';

/** Long enough for the first screen's own data to arrive and be drawn. */
const AFTER_FIRST_SCREEN_MS = 500;
const loaders: (() => void)[] = [];

/** Call it once the first screen is drawn. Any sooner, the code would run ahead of that screen. */
export function loadDeferredSoon(): void {
  setTimeout(() => loaders.splice(0).forEach(load => load()), AFTER_FIRST_SCREEN_MS);
}

/**
 * Gives a module's components by name. Its code loads just after the first screen, or sooner if one
 * of them is drawn, which then suspends. React's `lazy` would suspend even once the code has come.
 */
export function deferredModule<Module extends object>(importModule: () => Promise<Module>) {
  let loading: Promise<Module> | undefined;
  let loaded: Module | undefined;
  const load = () => (loading ??= importModule().then(module => (loaded = module)));
  // A load that failed for want of a network can be tried again once there is one.
  const allowRetry = () => addEventListener('online', () => (loading = undefined), {once: true});
  loaders.push(() => void load().catch(allowRetry));

  const components: Partial<Record<keyof Module, FunctionComponent>> = {};
  return <Name extends keyof Module>(name: Name) =>
    (components[name] ??= function Deferred(props) {
      return createElement((loaded ?? use(load()))[name] as ComponentType, props);
    }) as Module[Name];
}

/** A deferred component that draws nothing until its code has come. */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const Component = deferredModule(async () => ({component: await load()}))('component');
  return function Deferred(props: Props) {
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

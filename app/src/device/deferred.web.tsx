import {lazy, Suspense, useState, type ComponentType} from 'react';

/** Long enough for the first screen's own data to arrive and be drawn. */
const AFTER_FIRST_SCREEN_MS = 500;
const loaders: (() => void)[] = [];

/** Call it once the first screen is drawn. Any sooner, the code would run ahead of that screen. */
export function loadDeferredSoon(): void {
  setTimeout(() => loaders.splice(0).forEach(load => load()), AFTER_FIRST_SCREEN_MS);
}

/** A component whose code loads just after the first screen, or sooner if it is drawn. */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let best: ComponentType<Props> = lazy(async () => ({default: await load()}));
  // A lazy component draws late the first time, even when its code has already come.
  loaders.push(() => void load().then(loaded => (best = loaded), console.warn));
  return function Deferred(props: Props) {
    const [Component] = useState(() => best);
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

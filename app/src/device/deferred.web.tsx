import {lazy, Suspense, useState, type ComponentType} from 'react';

const AFTER_FIRST_SCREEN_MS = 500;

/** A component whose code loads just after the first screen, or sooner if it is drawn. */
export function deferred<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let best: ComponentType<Props> = lazy(async () => ({default: await load()}));
  // A lazy component draws late the first time, even when its code has already come.
  setTimeout(() => load().then(loaded => (best = loaded), console.warn), AFTER_FIRST_SCREEN_MS);
  return function Deferred(props: Props) {
    const [Component] = useState(() => best);
    return (
      <Suspense>
        <Component {...props} />
      </Suspense>
    );
  };
}

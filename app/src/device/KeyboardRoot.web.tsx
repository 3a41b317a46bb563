import type {PropsWithChildren} from 'react';

export function KeyboardRoot({children}: PropsWithChildren) {
  return <>{children}</>;
}

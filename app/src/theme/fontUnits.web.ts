import {useSyncExternalStore} from 'react';

const DEFAULT_ROOT_SIZE = 16;

/** Rems follow the browser's font size. React Native's style types know only numbers. */
export const textSize = (points: number) => `${points / DEFAULT_ROOT_SIZE}rem` as unknown as number;

export const fontStack = (family: string) => `${family}, system-ui, sans-serif`;

// An unseen box one rem wide reports each change of the root font size.
const ruler = document.body.appendChild(document.createElement('div'));
Object.assign(ruler.style, {position: 'absolute', width: '1rem'});
const measure = () => ruler.offsetWidth / DEFAULT_ROOT_SIZE;
let fontScale = measure();

function watch(onChange: () => void) {
  const observer = new ResizeObserver(() => {
    fontScale = measure();
    onChange();
  });
  observer.observe(ruler);
  return () => observer.disconnect();
}

export const useSystemFontScale = () => useSyncExternalStore(watch, () => fontScale);

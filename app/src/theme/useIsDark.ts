import {useSyncExternalStore} from 'react';
import {Appearance} from 'react-native';

// One listener for the whole app. The browser's `useColorScheme` subscribes again on every render,
// so a component that renders as the scheme changes would miss it.
let dark = Appearance.getColorScheme() === 'dark';
const watchers = new Set<() => void>();

Appearance.addChangeListener(({colorScheme}) => {
  dark = colorScheme === 'dark';
  watchers.forEach(notify => notify());
});

function watch(notify: () => void) {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

const isDark = () => dark;

export const useIsDark = () => useSyncExternalStore(watch, isDark);

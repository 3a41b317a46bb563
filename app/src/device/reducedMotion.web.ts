// Reanimated's own hook would bring the whole library into the first screen's script.
const {matches} = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => matches;

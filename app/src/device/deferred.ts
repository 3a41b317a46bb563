/** A phone has all its code from the start. */
export function loadDeferredSoon(): void {}

/** A browser reads out `aria-live` text, alerts and dialogs by itself. */
export const announce: (message: string) => void = () => {};

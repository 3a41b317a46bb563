/**
 * A test process is too short-lived for V8 to earn back optimising PGlite's WebAssembly, or for a
 * small young heap. With every core busy, collecting garbage on more threads only adds work.
 */
export const NODE_FLAGS = [
  '--liftoff-only',
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--single-threaded-gc',
];

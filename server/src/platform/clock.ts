export interface Clock {
  now(): Date;
}

export const systemClock: Clock = {now: () => new Date()};

export interface SettableClock extends Clock {
  /** Holds the clock at an instant. Until then it follows the system's. */
  set(instant: Date): void;
  release(): void;
}

export function createSettableClock(): SettableClock {
  let heldAt: number | undefined;
  return {
    now: () => new Date(heldAt ?? Date.now()),
    set: instant => {
      heldAt = instant.getTime();
    },
    release: () => {
      heldAt = undefined;
    },
  };
}

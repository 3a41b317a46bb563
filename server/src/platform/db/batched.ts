import {setImmediate} from 'node:timers/promises';

/**
 * Lets the callers of one moment share one query. A batch starts only after each of its callers
 * asked, so none gets an answer older than its question. `oneAtATime` keeps batches from overlapping.
 */
export function batched<Key, Result>(
  run: (keys: Key[]) => Promise<Result>,
  {oneAtATime = false} = {},
): (key: Key) => Promise<Result> {
  let previous: Promise<unknown> = Promise.resolve();
  let next: {keys: Key[]; result: Promise<Result>} | undefined;
  return key => {
    if (!next) {
      const keys: Key[] = [];
      const result = previous.then(async () => {
        await setImmediate();
        next = undefined;
        return run(keys);
      });
      // A failure goes to those who waited for it, and the next batch tries again.
      if (oneAtATime) previous = result.catch(() => undefined);
      next = {keys, result};
    }
    next.keys.push(key);
    return next.result;
  };
}

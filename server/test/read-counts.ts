import {parseArgs} from 'node:util';
import * as z from 'zod';

/** Whole-number options, such as `--seed 7`, from the command line or else from `defaults`. */
export function readCounts<Name extends string>(defaults: Record<Name, number>) {
  const options = Object.keys(defaults).map(name => [name, {type: 'string'}] as const);
  const {values} = parseArgs({options: Object.fromEntries(options)});
  const given = z.record(z.string(), z.coerce.number().int().nonnegative()).parse({...values});
  return {...defaults, ...given};
}

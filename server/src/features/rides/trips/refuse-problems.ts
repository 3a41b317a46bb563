import {invalid, type FieldErrors} from '../../../platform/http/errors';

/** One 422 that names every field with a problem. */
export function refuseProblems(problems: Partial<FieldErrors>): void {
  const found = Object.entries(problems).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  if (found.length > 0) throw invalid(Object.fromEntries(found));
}

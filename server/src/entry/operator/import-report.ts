import type {SchoolChange} from './save-schools';
import type {TypedSchool} from './school-entry';

const section = (heading: string, lines: string[]) =>
  lines.length > 0 ? [heading, ...lines.map(line => `  ${line}`), ''] : [];

const nameAndDomains = ({school: {name, state, domains}}: SchoolChange) =>
  `${name}, ${state} (${domains.join(' ')})`;

/** What needs the operator's eye, then the totals. */
export function reportImport(changes: SchoolChange[], leftOut: TypedSchool[] = []): string {
  const withOutcome = (wanted: string) => changes.filter(({outcome}) => outcome === wanted);
  const toReview = changes.filter(({needsReview}) => needsReview);
  const totals = [
    ...['added', 'updated', 'unchanged'].map(word => `${withOutcome(word).length} ${word}`),
    ...(leftOut.length > 0 ? [`${leftOut.length} left out`] : []),
  ];
  return [
    ...section('Updated:', withOutcome('updated').map(nameAndDomains)),
    ...section(
      'Left out, since the map covers only the 50 states and DC:',
      leftOut.map(({label, cells}) => `${label}: ${cells.name?.trim()}, ${cells.state?.trim()}`),
    ),
    ...section(
      'Inactive until you check that the domain outside .edu is for its students alone, and run "schools activate":',
      toReview.map(nameAndDomains),
    ),
    totals.join(', ') +
      (toReview.length > 0 ? `. Inactive until checked: ${toReview.length}.` : '.'),
  ].join('\n');
}

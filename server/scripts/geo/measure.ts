import {sampleGeography} from '../../test/sample-geography';
import {REFERENCE_TRIPS} from '../../test/reference-trips';

const {geography, find} = sampleGeography();
const percentOff = (routed: number, usual: number) => Math.round((routed / usual - 1) * 1000) / 10;

const rows = REFERENCE_TRIPS.map(([from, to, miles, minutes]) => {
  const route = geography.route(find(from), find(to));
  if (!route) throw new Error(`No road from ${from} to ${to}`);
  return {
    trip: `${from} to ${to}`,
    miles: percentOff(route.miles, miles),
    minutes: percentOff(route.minutes, minutes),
  };
});

console.log('Error in percent');
console.table(rows);
for (const column of ['miles', 'minutes'] as const) {
  const errors = rows.map(row => Math.abs(row[column])).sort((a, b) => a - b);
  const at = (share: number) => errors[Math.floor(errors.length * share)];
  console.log(
    `${column}: median ${at(0.5)}%, 90th percentile ${at(0.9)}%, worst ${errors.at(-1)}%`,
  );
}

import fc from 'fast-check';
import {expect, it} from 'vitest';
import {AlertTable, studentNumber} from './alert-table';

const geography = {
  place: id => (id === 'unlisted' ? undefined : {id, lat: id === 'c' ? 50 : 40, lng: -75}),
};
const placeId = fc.constantFrom('a', 'b', 'c', 'd', 'unlisted');
// Few ids, all with the same first bytes.
const id = fc.nat(20).map(no => `ffff0000-0000-4000-8000-${String(no).padStart(12, '0')}`);
const row = fc.record({
  id,
  userId: fc.string(),
  originId: placeId,
  destId: placeId,
  firstDay: fc.nat(4),
  lastDay: fc.integer({min: 4, max: 8}),
  endsAt: fc.nat().map(seconds => 1000 * seconds),
  seats: fc.constantFrom(1, 2),
  filters: fc.constantFrom({}, {minRating: 4}),
  onlySchoolId: fc.constantFrom(null, 'school'),
});
const change = fc.tuple(fc.array(id), fc.uniqueArray(row, {selector: ({id}) => id}));

it('holds what a plain map would, through any additions and removals', () => {
  fc.assert(
    fc.property(fc.array(change), fc.nat(9), (changes, day) => {
      const [table, plain] = [new AlertTable(geography), new Map()];
      for (const [removed, rows] of changes) {
        table.remove([...removed, ...rows.map(({id}) => id)]);
        table.add(rows);
        for (const id of removed) plain.delete(id);
        for (const row of rows) plain.set(row.id, row);
      }
      const expected = [...plain.values()]
        .filter(({firstDay, lastDay}) => firstDay <= day + 1 && day <= lastDay)
        .filter(({originId, destId}) => ['a', 'b'].includes(originId) && destId !== 'unlisted')
        .map(({id, userId, originId, destId, firstDay, lastDay, endsAt, ...needs}) => {
          const [origin, dest] = [originId, destId].map(geography.place);
          return {student: studentNumber(userId), origin, dest, firstDay, lastDay, endsAt, needs};
        });
      const found = table.find(day, day + 1, [-76, 39, -74, 41], origin => origin.id !== 'd');
      expect(found).toHaveLength(expected.length);
      expect(found).toEqual(expect.arrayContaining(expected));
    }),
    {seed: 37, numRuns: 60},
  );
});

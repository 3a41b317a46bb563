import type {ErrorBody} from '@carpool/core';
import {sql} from 'kysely';
import {hashPassword} from '../src/features/members/accounts/passwords';
import {PASSWORD} from './accounts';
import type {Student, World} from './world';

export const deletionCalls = (world: World) => ({
  /** Deletes the account, which is first given a password. */
  async leave(student: Student, password = PASSWORD) {
    await world.services.db
      .updateTable('users')
      .set({passwordHash: await hashPassword(PASSWORD)})
      .where('id', '=', student.id)
      .execute();
    return student.delete<ErrorBody>('/me', {password});
  },

  /** The tables and views in which a piece of text appears. */
  async tablesHolding(text: string) {
    const {db} = world.services;
    const holding = [];
    for (const {name} of await db.introspection.getTables()) {
      const query = sql`select 1 from ${sql.table(name)} t where strpos(t::text, ${text}) > 0`;
      if ((await query.execute(db)).rows.length > 0) holding.push(name);
    }
    return holding;
  },
});

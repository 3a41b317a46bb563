import {DAY, type NewReport} from '@carpool/core';
import type {Db} from '../../platform/db/database';
import {spendQuota, type Quota} from '../../platform/http/quota';
import {notFound} from '../../platform/http/errors';
import {queueMail} from '../../platform/mail/outbox';
import type {Services} from '../../platform/services';
import {checkOtherUser} from '../members';

const REPORTS: Quota = {
  name: 'reports',
  limit: 10,
  window: DAY,
  message: "You've sent many reports today. We have them all; send any others tomorrow.",
};

const checkSharedBooking = (db: Db, bookingId: string, pair: string[]) =>
  db
    .selectFrom('bookings')
    .innerJoin('trips', 'trips.id', 'bookings.tripId')
    .select('bookings.id')
    .where('bookings.id', '=', bookingId)
    .where('bookings.riderId', 'in', pair)
    .where('trips.driverId', 'in', pair)
    .executeTakeFirstOrThrow(() => notFound('booking'));

/** It names nobody, since a support inbox may have many readers. */
async function mailSupport(services: Services, trx: Db, reportId: string, reason: string) {
  const {supportEmail, publicUrl} = services.settings;
  if (!supportEmail) return;
  await queueMail(services, trx, {
    to: supportEmail,
    subject: `New Carpool report: ${reason.replaceAll('_', ' ')}`,
    text: `A student has sent a report at ${publicUrl}. Read it with:\n\nselect * from open_reports where id = '${reportId}';`,
  });
}

/** Only the operator reads reports. The person reported is never told. */
export async function fileReport(
  services: Services,
  reporterId: string,
  {userId: reportedId, ...report}: NewReport,
) {
  const {db, clock} = services;
  await checkOtherUser(db, reporterId, reportedId);
  if (report.bookingId) await checkSharedBooking(db, report.bookingId, [reporterId, reportedId]);
  await spendQuota(services, REPORTS, reporterId);
  return db.transaction().execute(async trx => {
    const {id} = await trx
      .insertInto('reports')
      .values({...report, reporterId, reportedId, createdAt: clock.now()})
      .returning('id')
      .executeTakeFirstOrThrow();
    await mailSupport(services, trx, id, report.reason);
    return {id};
  });
}

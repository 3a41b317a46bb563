import {DAY, type NewReport} from '@carpool/core';
import type {Db} from '../../platform/db/database';
import {spendQuota, type Quota} from '../../platform/http/quota';
import {notFound} from '../../platform/http/errors';
import {queueMail} from '../../platform/mail/outbox';
import type {Services} from '../../platform/services';
import {findOtherUser, studentRejoined} from '../members';
import {absenceDisputed} from '../rides';
import {keepMessagesFor} from './report-messages';

const REPORTS: Quota = {
  name: 'reports',
  limit: 10,
  window: DAY,
  message: "You've sent many reports today. We have them all; send any others tomorrow.",
};

const checkSharedBooking = (db: Db, bookingId: string, pair: string[]) =>
  db
    .selectFrom('bookings')
    .select('id')
    .where('id', '=', bookingId)
    .where('riderId', 'in', pair)
    .where('driverId', 'in', pair)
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

type ReportRow = Omit<NewReport, 'userId'> & {reporterId: string; reportedId: string};

/** Only the operator reads reports. The person reported is never told. */
async function saveReport(services: Services, trx: Db, report: ReportRow): Promise<string> {
  const {id} = await trx
    .insertInto('reports')
    .values({...report, createdAt: services.clock.now()})
    .returning('id')
    .executeTakeFirstOrThrow();
  await keepMessagesFor(trx, id);
  await mailSupport(services, trx, id, report.reason);
  return id;
}

export async function fileReport(
  services: Services,
  reporterId: string,
  {userId, ...report}: NewReport,
) {
  const {db} = services;
  const reportedId = await findOtherUser(db, reporterId, userId);
  if (report.bookingId) await checkSharedBooking(db, report.bookingId, [reporterId, userId]);
  await spendQuota(services, REPORTS, reporterId);
  const row = {...report, reporterId, reportedId};
  return {id: await db.transaction().execute(trx => saveReport(services, trx, row))};
}

export const moveReports = studentRejoined.subscribe(async (_, trx, {userId, formerIds}) => {
  await trx
    .updateTable('reports')
    .set({reportedId: userId})
    .where('reportedId', 'in', formerIds)
    .execute();
});

export const reportDispute = absenceDisputed.subscribe(async (services, trx, claim) => {
  await saveReport(services, trx, {
    reporterId: claim.claimantId,
    reportedId: claim.absentId,
    bookingId: claim.bookingId,
    reason: 'no_show',
    details: "The reporter says that the other didn't come, and the other disputes it.",
  });
});

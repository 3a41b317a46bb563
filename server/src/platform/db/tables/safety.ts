import type {ReportReason} from '@carpool/core';
import type {Generated} from 'kysely';

export interface SafetyTables {
  reports: {
    id: Generated<string>;
    reporterId: string;
    reportedId: string;
    bookingId: string | null;
    reason: ReportReason;
    details: Generated<string>;
    createdAt: Date;
    closedAt: Date | null;
  };
  reportMessages: {
    reportId: string;
    messageId: number;
    bookingId: string;
    senderId: string;
    body: string;
    sentAt: Date;
  };
  formerAddresses: {userId: string; addressHash: string; rejoinedId: string | null};
}

import type {Generated} from 'kysely';

export interface FoundationTables {
  deadlines: {
    id: Generated<number>;
    kind: string;
    subjectId: string;
    dueAt: Date;
    revision: Generated<number>;
    failures: Generated<number>;
    leasedUntil: Date | null;
    /** On the database's clock. It shows how late work is that was due at once. */
    scheduledAt: Generated<Date>;
  };
  outbox: {
    id: Generated<string>;
    sealedMail: string;
    ownerId: string | null;
    expiresAt: Date | null;
  };
  quotaCounts: {key: string; used: number; resetsAt: Date};
  idempotentRequests: {
    id: string;
    fingerprint: string | null;
    status: number | null;
    sealedAnswer: string | null;
    startedAt: Date;
  };
  schools: {
    id: Generated<string>;
    name: string;
    active: Generated<boolean>;
    state: string;
    lat: number;
    lng: number;
    timeZone: string;
    aliases: Generated<string[]>;
  };
  schoolDomains: {emailDomain: string; schoolId: string};
  refusedDomains: {emailDomain: string};
}

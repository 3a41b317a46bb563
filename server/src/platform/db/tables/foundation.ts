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
  };
  outbox: {id: Generated<string>; sealedMail: string};
  allowances: {key: string; used: number; resetsAt: Date};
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

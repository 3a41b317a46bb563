import type {MailKind, Year} from '@carpool/core';
import type {Generated, GeneratedAlways} from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    /** The address without its +tag: what makes two addresses one account. */
    emailKey: string;
    emailVerified: Generated<boolean>;
    passwordHash: string;
    name: string;
    year: Year;
    yearConfirmedAt: Date;
    schoolId: string;
    dob: string;
    bio: Generated<string>;
    photoUrl: string | null;
    ratingSum: Generated<number>;
    ratingCount: Generated<number>;
    ratingAvg: GeneratedAlways<number | null>;
    /** The sum of each rider's mean stars. */
    driverRatingSum: Generated<number>;
    driverRaters: Generated<number>;
    driverRatingAvg: GeneratedAlways<number | null>;
    ridesAsDriver: Generated<number>;
    ridesAsRider: Generated<number>;
    payoutAccountId: string | null;
    pushToken: string | null;
    mutedMail: Generated<MailKind[]>;
    isSample: Generated<boolean>;
    /** The deleted accounts that had this address, oldest first. */
    formerIds: Generated<string[]>;
    suspendedAt: Date | null;
    deletedAt: Date | null;
    /** Suspended or deleted. */
    isClosed: GeneratedAlways<boolean>;
    createdAt: Date;
  };
  sessions: {tokenHash: string; userId: string; lastUsedAt: Date};
  signUps: {
    id: GeneratedAlways<number>;
    tokenHash: string;
    email: string;
    emailKey: string;
    passwordHash: string;
    name: string;
    year: Year;
    schoolId: string;
    dob: string;
    createdAt: Date;
  };
  passwordResets: {tokenHash: string; userId: string; createdAt: Date};
  blocks: {blockerId: string; blockedId: string; createdAt: Date};
  /** A view: every block, in both directions. */
  blockedPairs: {oneId: string; otherId: string};
}

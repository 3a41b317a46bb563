import type {NoticeKind} from '@carpool/core';
import type {Generated} from 'kysely';

export interface NoticeTables {
  notices: {
    id: Generated<number>;
    userId: string;
    kind: NoticeKind;
    title: string;
    body: string;
    path: string;
    createdAt: Date;
    readAt: Date | null;
  };
}

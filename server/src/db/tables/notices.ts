import type {Generated} from 'kysely';

export interface NoticeTables {
  notices: {
    id: Generated<number>;
    userId: string;
    kind: string;
    title: string;
    body: string;
    path: string;
    createdAt: Date;
    readAt: Date | null;
  };
}

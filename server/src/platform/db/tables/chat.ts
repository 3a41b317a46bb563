import type {Generated, GeneratedAlways} from 'kysely';

export interface ChatTables {
  messages: {
    id: GeneratedAlways<number>;
    bookingId: string;
    senderId: string;
    clientId: string;
    body: string;
    sentAt: Date;
  };
  unreadThreads: {
    bookingId: string;
    userId: string;
    lastMessageId: number;
    closesAt: Date;
    /** Ten minutes after the first of the unread messages. */
    mailAt: Date | null;
    isMailed: Generated<boolean>;
  };
  chatTickets: {ticketHash: string; sessionHash: string; bookingId: string; expiresAt: Date};
}

import type {GeneratedAlways} from 'kysely';

export interface ChatTables {
  messages: {
    id: GeneratedAlways<number>;
    bookingId: string;
    senderId: string;
    clientId: string;
    body: string;
    sentAt: Date;
  };
  unreadThreads: {bookingId: string; userId: string; lastMessageId: number; closesAt: Date};
  chatTickets: {ticketHash: string; sessionHash: string; bookingId: string; expiresAt: Date};
}

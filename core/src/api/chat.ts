import * as z from 'zod';
import {instantSchema, serialIdSchema, typedText} from './common';

export const MAX_MESSAGE_LENGTH = 2000;

export const messageBodySchema = typedText(MAX_MESSAGE_LENGTH).min(1, 'Write a message');
export const clientIdSchema = z.string().regex(/^[!-~]{1,100}$/, 'That clientId is not valid');

const messageSchema = z.object({
  id: z.string().describe('A whole number that rises within a thread'),
  senderId: z.string(),
  body: z.string(),
  sentAt: instantSchema,
  clientId: z.string().optional().describe('For its sender alone'),
});
export type Message = z.infer<typeof messageSchema>;

const closedReasonSchema = z
  .enum(['not_booked', 'ended', 'blocked', 'unavailable'])
  .describe('Only whoever made a block sees `blocked`');
export type ClosedReason = z.infer<typeof closedReasonSchema>;

export const messagesQuerySchema = z
  .object({after: serialIdSchema.optional(), before: serialIdSchema.optional()})
  .refine(({after, before}) => after === undefined || before === undefined, {
    path: ['before'],
    error: 'Give after or before, not both',
  });
export type MessagesQuery = z.infer<typeof messagesQuerySchema>;

export const messagesSchema = z.object({
  messages: z.array(messageSchema).describe('Oldest first'),
  hasMore: z.boolean().describe('Later messages when `after` is given, otherwise earlier ones'),
  open: z.boolean(),
  closedReason: closedReasonSchema.nullable(),
});
export type Messages = z.infer<typeof messagesSchema>;

export const tripMessageSchema = z.object({body: messageBodySchema});
export const tripMessageSentSchema = z.object({
  riders: z.int().describe('How many it reached. A closed thread is passed over'),
});
export type TripMessageSent = z.infer<typeof tripMessageSentSchema>;

export const chatTicketSchema = z.object({ticket: z.string()});
export type ChatTicket = z.infer<typeof chatTicketSchema>;

export const clientEventSchema = z.discriminatedUnion(
  'type',
  [
    z.object({
      type: z.literal('send'),
      bookingId: z.string('Name the booking'),
      body: messageBodySchema,
      clientId: clientIdSchema,
    }),
    z.object({type: z.literal('ping')}),
  ],
  'Send a JSON event whose type is send or ping',
);
export type ClientEvent = z.infer<typeof clientEventSchema>;
export type SendEvent = Extract<ClientEvent, {type: 'send'}>;

export type ServerEvent =
  | ({type: 'message'} & Message)
  | {type: 'ack'; clientId: string}
  | {type: 'error'; code: string; message: string; clientId?: string}
  | {type: 'pong'};

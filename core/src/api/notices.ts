import * as z from 'zod';
import {instantSchema, serialIdSchema, typedLine} from './common';

const noticeKindSchema = z.enum(['booking', 'money', 'alert', 'message', 'rating']);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

const noticeSchema = z.object({
  id: z.string(),
  kind: noticeKindSchema,
  title: z.string(),
  body: z.string(),
  path: z.string().describe('The screen that a tap opens'),
  createdAt: instantSchema,
  read: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesSchema = z.object({
  notices: z.array(noticeSchema),
  nextCursor: z.string().nullable(),
});
export type Notices = z.infer<typeof noticesSchema>;

/** Marks this notice or message as read, with all that came before it. */
export const readMarkSchema = z.object({upTo: serialIdSchema});

export const pushTokenSchema = z.object({pushToken: typedLine(1000, 'Give a push token')});

const tripListSchema = z.object({
  kind: z.enum(['bookings', 'posted']),
  when: z.enum(['upcoming', 'past']),
});
export type TripList = z.infer<typeof tripListSchema>;

export const unreadSchema = z.object({
  bookingIds: z.array(z.string()).describe('Threads with unread messages'),
  tripIds: z.array(z.string()).describe('The trips of those threads'),
  lists: z.array(tripListSchema).describe('Where Trips lists each of those threads'),
  notices: z.int().describe('Unread notices, counted up to 99'),
  latestNoticeId: z.string().nullable().describe('The newest unread notice'),
});
export type Unread = z.infer<typeof unreadSchema>;

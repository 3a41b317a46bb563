import * as z from 'zod';
import {typedLine} from './common';

/** The kinds of mail that a student can turn off. Mail about bookings and money always goes. */
const mailKindSchema = z.enum(['alerts', 'messages', 'reminders'], 'Name a kind of mail');
export type MailKind = z.infer<typeof mailKindSchema>;
export const MAIL_KINDS = mailKindSchema.options;

const isOn = z.boolean('Give true or false');

export const mailSettingsSchema = z.object({alerts: isOn, messages: isOn, reminders: isOn});
export type MailSettings = z.infer<typeof mailSettingsSchema>;

export const mailChangesSchema = mailSettingsSchema.partial();
export type MailChanges = z.infer<typeof mailChangesSchema>;

const linkPart = typedLine(100, 'Use the whole link from the e-mail');

/** The query of a mail's unsubscribe link. */
export const unsubscribeSchema = z.object({kind: mailKindSchema, user: linkPart, key: linkPart});
export type Unsubscribe = z.infer<typeof unsubscribeSchema>;

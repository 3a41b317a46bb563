import * as z from 'zod';
import {parseBirthDate} from '../rules/birth-date';
import {DAY, HOUR} from '../rules/windows';
import {daySchema} from './common';
import {appPathSchema} from './links';
import {yearSchema} from './people';
import {nameSchema} from './profile';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
export const VERIFY_LINK_LIFE = DAY;
export const RESET_LINK_LIFE = HOUR;

const NO_EMAIL = 'Enter your school e-mail';
const NOT_AN_EMAIL = 'Enter an address such as you@school.edu';
const NO_PASSWORD = 'Enter your password';
const BROKEN_LINK = 'This link is incomplete. Open it again from your e-mail.';

export const emailSchema = z
  .string(NO_EMAIL)
  .trim()
  .toLowerCase()
  .min(1, NO_EMAIL)
  .max(254, 'That address is too long')
  .pipe(z.email(NOT_AN_EMAIL).refine(email => !email.startsWith('+'), NOT_AN_EMAIL));

const anyPassword = z
  .string(NO_PASSWORD)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`);
export const passwordSchema = anyPassword.min(1, NO_PASSWORD);
const newPasswordSchema = anyPassword.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const linkTokenSchema = z.string(BROKEN_LINK).min(1, BROKEN_LINK).max(200, BROKEN_LINK);

const nextSchema = appPathSchema
  .optional()
  .describe('The path that any mailed link leads on to, once the student is in');

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  name: nameSchema,
  year: yearSchema,
  dob: daySchema,
  schoolId: z
    .guid('Choose your campus')
    .optional()
    .describe('Needed where campuses share a domain'),
  next: nextSchema,
});
export type SignUp = z.infer<typeof signUpSchema>;

/** The sign-up form, whose date of birth is as the student typed it. */
export const typedSignUpSchema = signUpSchema.extend({
  dob: z.string().transform((typed, context) => {
    const {day, problem} = parseBirthDate(typed);
    if (problem === undefined) return day;
    context.addIssue(problem);
    return z.NEVER;
  }),
});

export const addressSchema = z.object({email: emailSchema});
export type Address = z.infer<typeof addressSchema>;

export const linkRequestSchema = addressSchema.extend({next: nextSchema});
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export const schoolChoicesSchema = z.object({
  schools: z.array(z.object({id: z.string(), name: z.string()})),
});
export type SchoolChoices = z.infer<typeof schoolChoicesSchema>;

export const mailedLinkSchema = z.object({
  kind: z.enum(['verify', 'reset'], 'Choose verify or reset'),
  token: linkTokenSchema,
});
export type MailedLink = z.infer<typeof mailedLinkSchema>;

export const verificationSchema = z.object({token: linkTokenSchema, password: passwordSchema});
export type Verification = z.infer<typeof verificationSchema>;

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  next: nextSchema,
});
export type SignIn = z.infer<typeof signInSchema>;

export const deviceTokenSchema = z.object({deviceToken: z.string()});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const passwordResetSchema = z.object({token: linkTokenSchema, password: newPasswordSchema});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

/** POST /auth/reset takes `email` to ask for a link, or `token` and `password` to use one. */
export const resetRequestSchema = passwordResetSchema.extend(linkRequestSchema.shape).partial();

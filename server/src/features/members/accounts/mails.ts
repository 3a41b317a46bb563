import {HOUR, RESET_LINK_LIFE, VERIFY_LINK_LIFE} from '@carpool/core';
import {appLink} from '../../../platform/mail/links';
import type {Mail} from '../../../platform/mail/mailer';
import type {Services} from '../../../platform/services';

// Anyone can have these sent to any address, so they quote nothing that was typed, not even a name.
// Tokens go in a link's fragment, which browsers never send to a server or a proxy.

export type MailContent = Omit<Mail, 'to'>;

const NOT_YOU = "If this wasn't you, ignore this e-mail. Nothing has changed.";

const mail = (subject: string, ...paragraphs: string[]): MailContent => ({
  subject,
  text: paragraphs.join('\n\n'),
});

/** `next` rides along, so that a shared ride is still there in whichever browser opens the mail. */
function linkTo(services: Services, screen: string, next?: string, token?: string) {
  const query = next ? `?next=${encodeURIComponent(next)}` : '';
  return appLink(services, `${screen}${query}${token ? `#token=${token}` : ''}`);
}

export const verifyMail = (services: Services, token: string, next?: string) =>
  mail(
    'Verify your school e-mail for Carpool',
    'To finish signing up, open this link and enter the password that you chose:',
    linkTo(services, 'verify', next, token),
    `It works once, for ${VERIFY_LINK_LIFE / HOUR} hours. ${NOT_YOU}`,
  );

export const alreadyJoinedMail = (services: Services, next?: string) =>
  mail(
    'You already have a Carpool account',
    'Someone tried to sign up with this address, which already has an account. Sign in with its password, or reset it, here:',
    linkTo(services, 'signin', next),
    NOT_YOU,
  );

export const resetMail = (services: Services, token: string, next?: string) =>
  mail(
    'Reset your Carpool password',
    'Open this link to choose a new password:',
    linkTo(services, 'reset', next, token),
    `It works once, for ${RESET_LINK_LIFE / HOUR} hour. ${NOT_YOU}`,
  );

export const nothingToResetMail = (services: Services, next?: string) =>
  mail(
    'Finish signing up for Carpool',
    'Someone asked to reset the password of this address, whose sign-up was never verified. Sign up again to choose a new password:',
    linkTo(services, 'signup', next),
    NOT_YOU,
  );

export const signUpExpiredMail = (services: Services, next?: string) =>
  mail(
    'Sign up for Carpool again',
    'Someone asked for a verification link for this address, but it has no sign-up waiting. One that is not verified expires after a week. Sign up here:',
    linkTo(services, 'signup', next),
    NOT_YOU,
  );

export const passwordChangedMail = (services: Services) =>
  mail(
    'Your Carpool password was changed',
    "Every device has been signed out. If this wasn't you, secure your school e-mail and reset your password again:",
    appLink(services, 'forgot'),
  );

export const suspendedMail = () =>
  mail(
    'Your Carpool account is suspended',
    "The Carpool account for this address is suspended, so it can't sign in or sign up again. Its upcoming trips and bookings are cancelled, with full refunds.",
  );

export const deletedMail = () =>
  mail(
    'Your Carpool account was deleted',
    'Your details are erased, and your upcoming trips and bookings are cancelled. You can sign up again with this address.',
  );

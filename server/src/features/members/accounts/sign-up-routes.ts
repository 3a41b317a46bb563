import {
  addressSchema,
  emptySchema,
  linkRequestSchema,
  mailedLinkSchema,
  schoolChoicesSchema,
  sessionSchema,
  signUpSchema,
  verificationSchema,
} from '@carpool/core';
import * as z from 'zod';
import {PUBLIC} from '../../../platform/http/authentication';
import type {Api} from '../../../platform/http/feature';
import type {Services} from '../../../platform/services';
import {schoolsFor} from './eligibility';
import {checkLink} from './links';
import {resendLink, signUp} from './sign-up';
import {verifySignUp} from './verify';

export function addSignUpRoutes(app: Api, services: Services): void {
  app.get(
    '/auth/schools',
    {
      ...PUBLIC,
      schema: {
        summary: 'The campuses that an e-mail address can belong to',
        querystring: addressSchema,
        response: {200: schoolChoicesSchema},
      },
    },
    async ({query}) => ({schools: await schoolsFor(services.db, query.email)}),
  );

  app.post(
    '/auth/signup',
    {
      ...PUBLIC,
      schema: {
        summary: 'Sign up, and get a verification link by e-mail',
        body: signUpSchema,
        response: {202: emptySchema},
      },
    },
    async ({body, ip}, reply) => {
      await signUp(services, body, ip);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/resend',
    {
      ...PUBLIC,
      schema: {
        summary: 'Send another verification link',
        body: linkRequestSchema,
        response: {202: emptySchema},
      },
    },
    async ({body, ip}, reply) => {
      await resendLink(services, body, ip);
      return reply.status(202).send({});
    },
  );

  app.post(
    '/auth/link',
    {
      ...PUBLIC,
      schema: {
        summary: 'Check that a verification or reset link still works, and for which address',
        body: mailedLinkSchema,
        response: {200: z.object({email: z.string()})},
      },
    },
    ({body}) => checkLink(services, body),
  );

  app.post(
    '/auth/verify',
    {
      ...PUBLIC,
      schema: {
        summary: "Open the account with the link's token and the sign-up's password",
        body: verificationSchema,
        response: {200: sessionSchema},
      },
    },
    ({body, ip}) => verifySignUp(services, body, ip),
  );
}

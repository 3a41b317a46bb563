import type {ErrorBody, Session, SignUp} from '@carpool/core';
import {randomUUID} from 'node:crypto';
import type {World} from './world';

export const PASSWORD = 'correct horse battery';

export const newAddress = (domain = 'cornell.edu') => `${randomUUID()}@${domain}`;

/** The account calls, made as a visitor makes them. */
export function accountCalls(world: World) {
  const post = (url: string, body: object) => world.guest.post<Session & ErrorBody>(url, body);
  const signUp = (email: string, details: Partial<Record<keyof SignUp, unknown>> = {}) =>
    post('/auth/signup', {
      email,
      password: PASSWORD,
      name: 'Ann Lee',
      year: 'junior',
      dob: '2005-04-12',
      ...details,
    });
  const verify = (token?: string, password = PASSWORD) => post('/auth/verify', {token, password});
  /** The token in the newest mail. */
  const mailedToken = async (email: string) =>
    /token=([\w-]+)/.exec((await world.mailTo(email))[0]?.text ?? '')?.[1];

  return {
    signUp,
    verify,
    mailedToken,
    signIn: (email: string, password = PASSWORD) => post('/auth/signin', {email, password}),
    reset: (body: object) => post('/auth/reset', body),
    resend: (email: string) => post('/auth/resend', {email}),
    async join(email = newAddress(), details: Partial<SignUp> = {}) {
      await world.succeeded(signUp(email, details));
      const {token, user} = await world.succeeded(verify(await mailedToken(email)));
      return {...user, token, ...world.clientFor(token)};
    },
  };
}

import {emptySchema, unsubscribeSchema, type MailKind, type Unsubscribe} from '@carpool/core';
import {PUBLIC} from '../../platform/http/authentication';
import {forbidden} from '../../platform/http/errors';
import type {Api} from '../../platform/http/feature';
import {appLink} from '../../platform/mail/links';
import {hashToken} from '../../platform/secrets';
import type {Services} from '../../platform/services';
import {changeMailSettings} from './mail-settings';

/** The key never expires, and can do nothing but turn off one student's mail of one kind. */
export const unsubscribeQuery = (
  {secrets}: Services,
  kind: MailKind,
  user: string,
): Unsubscribe => ({
  kind,
  user,
  key: secrets.keyedHash('unsubscribe', `${kind}:${user}`),
});

const pathOf = (link: Unsubscribe) => `unsubscribe?${new URLSearchParams(link)}`;

/** `page` asks first, since mail scanners follow links. `oneClick` takes a mail program's POST. */
export function unsubscribeLinks(services: Services, kind: MailKind, userId: string) {
  const path = pathOf(unsubscribeQuery(services, kind, userId));
  return {page: appLink(services, path), oneClick: `${services.settings.publicUrl}/${path}`};
}

/** RFC 8058. Give it a scope of its own, since it replaces the body parsers. */
export function addUnsubscribeRoutes(scope: Api, services: Services): void {
  // Mail programs post a form, URL-encoded or multipart, that holds nothing of use.
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', {parseAs: 'buffer'}, (_request, _body, done) => done(null));

  scope.get(
    '/unsubscribe',
    {...PUBLIC, schema: {hide: true, querystring: unsubscribeSchema}},
    ({query}, reply) => reply.redirect(appLink(services, pathOf(query))),
  );

  scope.post(
    '/unsubscribe',
    {
      ...PUBLIC,
      schema: {
        summary: 'Turn off one kind of mail, with the query of a link from such a mail',
        querystring: unsubscribeSchema,
        response: {200: emptySchema},
      },
    },
    async ({query: {kind, user, key}}) => {
      // Hashes are compared, so that the time taken says nothing of the right key.
      if (hashToken(key) !== hashToken(unsubscribeQuery(services, kind, user).key)) {
        throw forbidden('bad_link', "This link doesn't work. Use the whole link from the e-mail.");
      }
      await changeMailSettings(services.db, user, {[kind]: false});
      return {};
    },
  );
}

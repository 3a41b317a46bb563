import {expect, test} from 'vitest';
import {accountCalls, newAddress} from '../../../test/accounts';
import {useWorld} from '../../../test/use-world';
import {allowDomain, listRefusedDomains, refuseDomain} from './refused-domains';

const world = useWorld();
const problemAt = async (domain: string) =>
  (await accountCalls(world).signUp(newAddress(domain))).body.error?.fields?.email;

test('alumni and retirees are refused with no setting up', async () => {
  for (const domain of ['retiree.ucla.edu', 'post.harvard.edu', 'alumnus.cornell.edu']) {
    expect(await problemAt(domain)).toContain('current students');
  }
});

test('the operator refuses a domain, however it is typed, and allows it again', async () => {
  const {db} = world.services;
  for (const typed of [' @Staff.Cornell.EDU ', 'ann@staff.cornell.edu'])
    await refuseDomain(db, typed);
  expect(await listRefusedDomains(db)).toBe('staff.cornell.edu');
  expect(await problemAt('mail.staff.cornell.edu')).toContain('current students');
  expect(await problemAt('cornell.edu')).toBeUndefined();

  await allowDomain(db, 'staff.cornell.edu');
  expect(await problemAt('staff.cornell.edu')).toBeUndefined();
  await expect(allowDomain(db, 'staff.cornell.edu')).rejects.toThrow('not among');
  await expect(refuseDomain(db, 'edu')).rejects.toThrow('not a domain');
});

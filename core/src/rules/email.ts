/** Matches `alum`, `terpalum`, `kelloggalumni` and `retirees`, but not `calumet`. */
const ALUMNI_LABEL = /alums?(?![a-z])|alumn(?!os)|retire|emerit/;

/** Alumni mail whose name doesn't say so. */
const ALUMNI_DOMAINS = ['aya.yale.edu', 'caa.columbia.edu', 'cal.berkeley.edu', 'post.harvard.edu'];

/** What makes two addresses one account: case, outer spaces and +tags don't count. */
export const emailKey = (email: string): string =>
  email
    .trim()
    .toLowerCase()
    .replace(/\+[^@]*@/, '@');

/** The address's domain and its parents, on whole labels, the most specific first. */
export function domainsOf(email: string): string[] {
  const labels = email.slice(email.lastIndexOf('@') + 1).split('.');
  return labels.slice(0, -1).map((_, start) => labels.slice(start).join('.'));
}

/** For graduates and retired staff. The school's own domain, such as `mit.edu`, is never one. */
export const isAlumniAddress = (email: string): boolean =>
  domainsOf(email)
    .slice(0, -1)
    .some(domain => ALUMNI_DOMAINS.includes(domain) || ALUMNI_LABEL.test(domain.split('.')[0]!));

/** The listings of the most specific listed domain: several where campuses share it. */
export function closestListings<Listing extends {emailDomain: string}>(
  email: string,
  listings: Listing[],
): Listing[] {
  const closest = domainsOf(email).find(domain =>
    listings.some(({emailDomain}) => emailDomain === domain),
  );
  return listings.filter(({emailDomain}) => emailDomain === closest);
}

import escapeHtml from 'escape-html';
import type {Db} from '../db/database';
import type {Mail} from './mailer';

/** A person whom the reader must recognise. */
export interface Portrait {
  /** Whose photo to show. It is read when the mail is sent, so one removed meanwhile never goes. */
  userId: string;
  heading: string;
  name: string;
  details: string[];
}

/** A mail that leads with a person. Every string is text, never markup. */
export interface Page {
  portrait: Portrait;
  paragraphs: string[];
  link: {label: string; url: string};
}

const PHOTO_ID = 'photo@carpool';

export const pageText = ({portrait: {heading, name, details}, paragraphs, link}: Page): string =>
  [[`${heading}:`, name, ...details].join('\n'), ...paragraphs, link.url].join('\n\n');

const paragraph = (text: string, style: string) =>
  `<p style="${style};overflow-wrap:anywhere">${escapeHtml(text)}</p>`;

// Mail programs keep only tables and inline styles. With no colours set, their dark modes apply.
function pageHtml({portrait, paragraphs, link}: Page, hasPhoto: boolean): string {
  const photo = `<td width="112" valign="top"><img src="cid:${PHOTO_ID}" width="96" height="96"
    alt="Photo of ${escapeHtml(portrait.name)}" style="display:block;border-radius:48px"></td>`;
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark"></head>
<body style="margin:0"><div style="max-width:520px;margin:0 auto;padding:16px;font:16px/1.5 -apple-system,Roboto,Helvetica,Arial,sans-serif">
<div style="border:1px solid #8793A5;border-radius:16px;padding:16px">
${paragraph(portrait.heading, 'margin:0 0 12px;font-size:14px')}
<table role="presentation" cellpadding="0" cellspacing="0"><tr>${hasPhoto ? photo : ''}<td>
${paragraph(portrait.name, 'margin:0;font-size:22px;line-height:1.3;font-weight:bold')}
${portrait.details.map(detail => paragraph(detail, 'margin:2px 0 0;font-size:18px')).join('\n')}
</td></tr></table></div>
${paragraphs.map(text => paragraph(text, 'margin:16px 0')).join('\n')}
<a href="${escapeHtml(link.url)}" style="display:inline-block;padding:12px 24px;border-radius:12px;background:#2563EB;color:#FFFFFF;font-weight:bold;text-decoration:none">${escapeHtml(link.label)}</a>
</div></body></html>`;
}

/** The photo travels in the mail, so it shows where remote images are off. */
export async function renderPage(db: Db, page: Page): Promise<Pick<Mail, 'html' | 'attachments'>> {
  const photos = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('userId', '=', page.portrait.userId)
    .execute();
  return {
    html: pageHtml(page, photos.length > 0),
    attachments: photos.map(({jpeg}) => ({
      cid: PHOTO_ID,
      filename: 'photo.jpg',
      content: Buffer.from(jpeg),
    })),
  };
}

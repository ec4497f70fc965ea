import * as v from 'valibot';

/** A typed or scanned link. QR codes made for Avenza Maps use its scheme in place of HTTPS. */
export const fileLinkSchema = v.pipe(
  v.string(),
  v.trim(),
  v.transform((text) => text.replace(/^avenzamaps:\/\//i, '').replaceAll(' ', '%20')),
  v.transform((text) => (/^[a-z]+:\/\//i.test(text) ? text : `https://${text}`)),
  v.regex(
    /^https?:\/\/[\w-]+(\.[\w-]+)+(:\d+)?([/?]|$)/i,
    'Enter a web link, starting with https://.',
  ),
);

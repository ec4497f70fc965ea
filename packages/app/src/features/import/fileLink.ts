import * as v from 'valibot';

/** A share link of Dropbox or Google Drive leads to a web page that shows the file. */
function getDownloadUrl(url: string): string {
  return url
    .replace(
      /^(https:\/\/(?:www\.)?dropbox\.com\/.*[?&]dl=)0/,
      (_match, start: string) => `${start}1`,
    )
    .replace(
      /^https:\/\/drive\.google\.com\/file\/d\/([\w-]+).*/,
      'https://drive.google.com/uc?export=download&id=$1',
    );
}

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
  v.transform(getDownloadUrl),
);

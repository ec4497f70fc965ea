export const APP_NAME = 'Wildland Fire';

const APP_URL_SCHEME = 'wildlandfire';

/** A link that opens `path`, such as `/join?code=K7QM4XHP`, in the phone app. */
export function buildPhoneLink(path: string): string {
  return `${APP_URL_SCHEME}:/${path}`;
}

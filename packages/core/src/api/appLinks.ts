export const APP_NAME = 'Wildland Fire';

const APP_URL_SCHEME = 'wildlandfire';

/** A link that opens `path`, such as `/join?code=K7QM4XHP`, in the phone app. */
export function buildPhoneLink(path: string): string {
  return `${APP_URL_SCHEME}:/${path}`;
}

export const PHONE_LINK_PAGE_PATH = '/open';

/**
 * A web page that leads to `buildPhoneLink(path)`, for mail and messaging apps, which drop links
 * with a custom scheme. Browsers do not send a fragment, so `path` reaches no access log.
 */
export function buildPhoneLinkPageUrl(path: string, serverOrigin: string): string {
  return `${serverOrigin}${PHONE_LINK_PAGE_PATH}#${path}`;
}

import { APP_NAME, buildPhoneLink, PHONE_LINK_PAGE_PATH } from '@wildland/core/api/appLinks';
import type { ServerContext } from '../context';
import { renderMessagePage } from './messagePage';

// A separate file, because the content security policy forbids inline scripts.
const SCRIPT_PATH = `${PHONE_LINK_PAGE_PATH}.js`;
const SCRIPT = `document.querySelector('a').href = '${buildPhoneLink('')}' + location.hash.slice(1);`;

const PAGE = renderMessagePage(`
  <h1>${APP_NAME}</h1>
  <a>Open the app</a>
  <p>If it doesn’t open, install it on this phone, then type in the code that you were sent.</p>
  <script src="${SCRIPT_PATH}"></script>
`);

/** Serves the page of `buildPhoneLinkPageUrl`. */
export function registerPhoneLinkRoutes({ server }: Pick<ServerContext, 'server'>): void {
  server.get(PHONE_LINK_PAGE_PATH, (_request, reply) => reply.type('text/html').send(PAGE));
  server.get(SCRIPT_PATH, (_request, reply) => reply.type('text/javascript').send(SCRIPT));
}

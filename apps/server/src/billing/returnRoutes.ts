import { APP_NAME } from '@wildland/core/api/appLinks';
import { PAYMENT_RETURN_LINK, type ReturnApp } from '@wildland/core/api/billingEndpoints';
import type { ServerContext } from '../context';
import { renderMessagePage } from '../http/messagePage';

// The desktop app runs in one tab only, so the payment window cannot load it a second time.
const CLOSE_WINDOW_PAGE = renderMessagePage(`
  <h1>Close this window</h1>
  <p>${APP_NAME} then shows your subscription.</p>
`);

export function getReturnPath(returnApp: ReturnApp): string {
  return `/billing/return/${returnApp}`;
}

/** The pages that a payment page leads to. They change nothing; the app then calls restore. */
export function registerReturnRoutes({ server }: ServerContext): void {
  server.get(getReturnPath('phone'), (_request, reply) => reply.redirect(PAYMENT_RETURN_LINK));
  server.get(getReturnPath('desktop'), (_request, reply) =>
    reply.type('text/html').send(CLOSE_WINDOW_PAGE),
  );
}

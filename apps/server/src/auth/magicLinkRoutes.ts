import {
  previewMagicLinkEndpoint,
  requestMagicLinkEndpoint,
  verifyMagicLinkEndpoint,
  type SignInResponse,
} from '@wildland/core/api/authEndpoints';
import { createFailure, createSuccess } from '@wildland/core/result';
import type { ServerContext } from '../context';
import { registerPublicEndpoint } from '../http/registerEndpoint';
import { ensureUser } from './accounts';
import type { AuthLimiters } from './authLimiters';
import { buildPasswordMail, buildSignInMail } from './authMails';
import { consumeLinkToken, findLinkToken, generateMagicLink, storeMagicLink } from './magicLinks';
import { verifyMailedCode } from './mailedCodes';
import { signInUser } from './signIn';

export function registerMagicLinkRoutes(context: ServerContext, limiters: AuthLimiters): void {
  const { config, db, mailer, server } = context;

  async function signInByEmail(email: string, deviceName?: string): Promise<SignInResponse> {
    return signInUser(context, await ensureUser(db, email), deviceName);
  }

  registerPublicEndpoint(context, requestMagicLinkEndpoint, async ({ body, ipAddress }) => {
    const isAllowed = await limiters.mail.consumeAttempt(body.email, ipAddress);
    if (!isAllowed) return createFailure('rate_limited');

    const link = generateMagicLink(body.email);
    const mail =
      body.purpose === 'password'
        ? buildPasswordMail(link)
        : buildSignInMail(link, config.DESKTOP_APP_URL);
    try {
      await mailer.sendMail(mail);
    } catch (error) {
      server.log.error(`Sending mail failed: ${String(error)}`);
      return createFailure('mail_failed');
    }
    // Stored after sending, so that a failed resend leaves the earlier mail valid.
    await storeMagicLink(context, link);
    return createSuccess({});
  });

  registerPublicEndpoint(context, previewMagicLinkEndpoint, async ({ body }) => {
    const link = await findLinkToken(context, body.linkToken);
    return link ? createSuccess(link) : createFailure('invalid_link');
  });

  registerPublicEndpoint(context, verifyMagicLinkEndpoint, async ({ body, ipAddress }) => {
    if ('linkToken' in body) {
      const link = await consumeLinkToken(context, body.linkToken);
      if (!link) return createFailure('invalid_link');
      return createSuccess(await signInByEmail(link.email, body.deviceName));
    }

    const verification = await verifyMailedCode(context, limiters, { ...body, ipAddress });
    if (!verification.ok) return verification;
    return createSuccess(await signInByEmail(body.email, body.deviceName));
  });
}

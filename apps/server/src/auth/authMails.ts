import { APP_NAME, buildPhoneLinkPageUrl } from '@wildland/core/api/appLinks';
import { MAGIC_LINK_LIFETIME_MS } from '@wildland/core/model/credentials';
import { MINUTE_MS } from '@wildland/core/time/durations';
import { renderCodeMail } from '../mail/codeMailLayout';
import type { Mail } from '../mail/mailer';
import type { MagicLink } from './magicLinks';

const FOOTER =
  `This works once and expires in ${MAGIC_LINK_LIFETIME_MS / MINUTE_MS} minutes. ` +
  'Never give the code to anyone. If you didn’t ask for it, ignore this email.';

export function buildSignInMail(link: MagicLink, desktopAppUrl: string): Mail {
  const { email, code, linkToken } = link;
  const { origin } = new URL(desktopAppUrl);
  // Browsers do not send a fragment, so the token reaches no access log.
  const desktopUrl = `${origin}/sign-in/link#${linkToken}`;
  const phoneUrl = buildPhoneLinkPageUrl(`/sign-in/link?token=${linkToken}`, origin);

  return {
    to: email,
    subject: `${code} is your ${APP_NAME} sign-in code`,
    ...renderCodeMail({
      heading: 'Your sign-in code',
      instruction: 'Type this code into the app, or open a link below on the device you’re using.',
      code,
      links: [
        { label: 'Open the phone app', url: phoneUrl },
        { label: 'Open the desktop app', url: desktopUrl },
      ],
      footer: FOOTER,
    }),
  };
}

export function buildPasswordMail({ email, code }: MagicLink): Mail {
  return {
    to: email,
    subject: `${code} is your ${APP_NAME} password code`,
    ...renderCodeMail({
      heading: 'Set a new password',
      instruction: 'Type this code into the app along with your new password.',
      code,
      links: [],
      footer: FOOTER,
    }),
  };
}

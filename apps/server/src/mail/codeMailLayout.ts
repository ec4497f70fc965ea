import { APP_NAME } from '@wildland/core/api/appLinks';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer';

interface MailLink {
  label: string;
  url: string;
}

interface CodeMailContent {
  heading: string;
  instruction: string;
  code: string;
  links: MailLink[];
  footer: string;
}

function renderText({ heading, instruction, code, links, footer }: CodeMailContent): string {
  const linkParagraphs = links.map(({ label, url }) => `${label}:\n${url}`);
  return [heading, instruction, code, ...linkParagraphs, footer].join('\n\n');
}

function renderButton({ label, url }: MailLink): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin-top:12px;padding:17px 16px;border-radius:16px;background:#1F4D3A;color:#FFFFFF;font-size:18px;font-weight:600;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

// Mail clients support only inline styles and table layout reliably.
function renderHtml({ heading, instruction, code, links, footer }: CodeMailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F6F4EE;color:#171A17;font-family:Barlow,Helvetica,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
    <tr><td style="padding:20px 24px;border-bottom:4px solid #F5C518;border-radius:16px 16px 0 0;background:#1F4D3A;color:#FFFFFF;font-size:20px;font-weight:700">${APP_NAME}</td></tr>
    <tr><td style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
      <h1 style="margin:0 0 8px;font-size:26px">${escapeHtml(heading)}</h1>
      <p style="margin:0;font-size:17px;line-height:24px">${escapeHtml(instruction)}</p>
      <p style="margin:20px 0;padding:16px;border-radius:16px;background:#EDEBE3;font-size:40px;font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>
      ${links.map(renderButton).join('\n')}
      <p style="margin:24px 0 0;color:#555C55;font-size:15px;line-height:20px">${escapeHtml(footer)}</p>
    </td></tr>
  </table>
</body>
</html>`;
}

export function renderCodeMail(content: CodeMailContent): Pick<Mail, 'text' | 'html'> {
  return { text: renderText(content), html: renderHtml(content) };
}

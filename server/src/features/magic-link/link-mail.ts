import { escapeHtml } from '../../lib/escape-html.ts';
import type { Mail } from '../../lib/mailer.ts';
import { LINK_LIFETIME_MINUTES } from './magic-links.ts';
import type { LinkPurpose } from './schemas.ts';

const WORDING_BY_PURPOSE = {
  signIn: {
    subject: 'Your Eupnea sign-in link',
    title: 'Ready when you are',
    action: 'Sign in to Eupnea',
  },
  setPassword: {
    subject: 'Set your Eupnea password',
    title: 'Need a new password?',
    action: 'Choose a password',
  },
};

const INSTRUCTION = `Open this link on the phone that has Eupnea. It works once, for ${LINK_LIFETIME_MINUTES} minutes.`;
const FOOTNOTE = 'If you didn’t ask for it, you can ignore this email. Nothing will change.';
const TAGLINE = 'Breathe easy on exam day';

/** Mail clients support only tables and inline styles reliably. */
function renderHtml(purpose: LinkPurpose, linkUrl: string): string {
  const { subject, title, action } = WORDING_BY_PURPOSE[purpose];
  const href = escapeHtml(linkUrl);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
<body style="margin:0;padding:24px 16px;background:#F7F5F1">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:480px;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#10212B">
    <tr><td style="padding:24px;border-radius:20px 20px 0 0;background:#0C3B46">
      <div style="font-size:26px;font-weight:700;color:#FFFFFF">Eupnea</div>
      <div style="font-size:14px;color:#6FE3D8">${TAGLINE}</div>
    </td></tr>
    <tr><td style="padding:24px;border-radius:0 0 20px 20px;background:#FFFFFF">
      <h1 style="margin:0 0 8px;font-size:22px">${title}</h1>
      <p style="margin:0 0 24px">${INSTRUCTION}</p>
      <a href="${href}" style="display:block;padding:14px;border-radius:12px;background:#1FC2B4;
        color:#06262B;font-weight:600;text-align:center;text-decoration:none">${action}</a>
      <p style="margin:24px 0 0;font-size:14px;color:#52626D">${FOOTNOTE}</p>
    </td></tr>
    <tr><td style="padding:16px 24px;font-size:12px;color:#52626D">
      Button not working? Paste this into your phone’s browser:<br>
      <a href="${href}" style="color:#0A6B64;word-break:break-all">${href}</a>
    </td></tr>
  </table>
</body>
</html>`;
}

export function buildLinkMail(email: string, purpose: LinkPurpose, linkUrl: string): Mail {
  const { subject, action } = WORDING_BY_PURPOSE[purpose];
  return {
    to: email,
    subject,
    text: [`${action}:`, linkUrl, INSTRUCTION, FOOTNOTE, `Eupnea\n${TAGLINE}`].join('\n\n'),
    html: renderHtml(purpose, linkUrl),
  };
}

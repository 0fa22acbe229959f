/** The wording and layout of the mail that members get, under their workspace's brand. */
import { INVITE_LIFETIME_MS, PASSCODE_LIFETIME_MS } from '@bulkhead/protocol/limits/accounts';
import escapeHtml from 'escape-html';
import type { Mail } from './mailer.ts';

export interface Brand {
  code: string;
  name: string;
  primaryColor: string;
  logo: Mail['logo'];
}

type Paragraph = string | { code: string } | { link: string };

function asText(paragraph: Paragraph): string {
  if (typeof paragraph === 'string') return paragraph;
  return 'code' in paragraph ? paragraph.code : paragraph.link;
}

function asHtml(paragraph: Paragraph): string {
  const text = escapeHtml(asText(paragraph));
  if (typeof paragraph === 'string') return `<p>${text}</p>`;
  if ('link' in paragraph) return `<p><a href="${text}">${text}</a></p>`;
  return `<p style="font:bold 22px monospace;letter-spacing:2px">${text}</p>`;
}

function compose(brand: Brand, to: string, subject: string, paragraphs: Paragraph[]): Mail {
  const frame = `border-top:6px solid ${escapeHtml(brand.primaryColor)};padding:24px 0`;
  const html = [
    '<!doctype html><html lang="en"><body>',
    `<div style="${frame};max-width:520px;margin:auto;font:16px/1.5 sans-serif">`,
    brand.logo ? '<img src="cid:logo" alt="" height="56">' : '',
    `<h1 style="font-size:20px">${escapeHtml(brand.name)}</h1>`,
    ...paragraphs.map(asHtml),
    '</div></body></html>',
  ].join('\n');
  const text = paragraphs.map(asText).join('\n\n');
  return { to, fromName: brand.name, subject, text, html, logo: brand.logo };
}

export const passcodeLetter = (brand: Brand, to: string, passcode: string): Mail =>
  compose(brand, to, `Your passcode for ${brand.name}`, [
    `Enter this passcode to sign in to ${brand.name}:`,
    { code: passcode },
    `It works once, for ${PASSCODE_LIFETIME_MS / 60_000} minutes. Give it to nobody. ` +
      'If you did not ask for it, you can ignore this mail.',
  ]);

export const inviteLetter = (
  brand: Brand,
  to: string,
  invite: { code: string; link: string; replacesIdentity: boolean },
): Mail =>
  compose(brand, to, `Your invite to ${brand.name}`, [
    `You are invited to secure messaging at ${brand.name}. ` +
      'Open this link on the device that you will use:',
    { link: invite.link },
    `Or open the app, enter the workspace code "${brand.code}", and then this invite code:`,
    { code: invite.code },
    `The invite works once, for ${INVITE_LIFETIME_MS / 86_400_000} days.`,
    ...(invite.replacesIdentity
      ? ['Using it starts your account afresh, and erases it from the devices that you had before.']
      : []),
  ]);

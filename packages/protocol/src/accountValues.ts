/** What people type about accounts. Each schema also normalises, so equal inputs compare equal. */
import { z } from 'zod';
import {
  MAX_EMAIL_CHARACTERS,
  MAX_NAME_CHARACTERS,
  MAX_SECRET_CHARACTERS,
  MAX_WORKSPACE_CODE_CHARACTERS,
  PASSCODE_DIGITS,
} from './limits/accounts.ts';

export const WORKSPACE_CODE_PATTERN = new RegExp(
  `^[a-z\\d][a-z\\d-]{1,${MAX_WORKSPACE_CODE_CHARACTERS - 1}}$`,
);

export const workspaceCode = z
  .string()
  .trim()
  .toLowerCase()
  .regex(
    WORKSPACE_CODE_PATTERN,
    `Use 2 to ${MAX_WORKSPACE_CODE_CHARACTERS} letters, digits or hyphens`,
  );

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_CHARACTERS)
  .regex(z.regexes.html5Email, 'Not an email address');

/** The name of a person, device or workspace: one line, with nothing that reorders the text. */
export const displayName = z
  .string()
  .trim()
  .min(1)
  .max(MAX_NAME_CHARACTERS)
  .regex(/^[^\p{Cc}\u2028-\u202e\u2066-\u2069]*$/u, 'Use a single line of text');

export const passcode = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${PASSCODE_DIGITS}}$`), `Enter the ${PASSCODE_DIGITS} digits`);

/** Any text is accepted, so that a mistyped code gets "Invite not valid" like an unknown one. */
export const inviteCode = z.string().min(1).max(MAX_SECRET_CHARACTERS);

export const devicePlatform = z.enum(['android', 'ios', 'web', 'node']);
export type DevicePlatform = z.output<typeof devicePlatform>;

export const signInMethod = z.enum(['passkey', 'passcode']);
export type SignInMethod = z.output<typeof signInMethod>;

/** The secret rides in the fragment, which browsers never send and servers never log. */
export const inviteLink = (origin: string, workspace: string, invite: string): string =>
  `${origin}/join#workspace=${workspace}&invite=${invite}`;

/** Recognises a roster's columns by the headings that people, Outlook and HR systems give them. */

/**
 * Each field's headings, best first, in letters and digits only. "Department", "Team" and the like
 * are left out on purpose: reading one as a group would grant reach that nobody asked for.
 */
const HEADINGS = {
  email: [
    /^email(address)?(es|s)?$/,
    /^(work|business|company|corporate|primary|office|employee|member|user)email(address)?$/,
    /^(email(address)?(work|business|primary)|email1(address|value)?)$/,
    /^(mail(address)?|primarysmtpaddress|emailadresse|adresseemail|courriel)$/,
  ],
  name: [/^(display|full)name$/, /^names?$/, /^(employee|member|worker|contact)name$/],
  firstName: [/^(first|given|fore)name$/, /^(preferred|legal)firstname$/],
  lastName: [/^(last|sur|family)name$/, /^(preferred|legal)lastname$/],
  role: [/^roles?$/],
} as const;
const GROUPS_HEADING = /^(closed)?groups?(names?)?\d*$/;

type Field = keyof typeof HEADINGS;

/** For each field, every column that has its best heading. Only groups may have several. */
export type Columns = Record<Field | 'groups', number[]>;

const headingKey = (heading: string): string =>
  heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\((required|optional)\)/, '')
    .replace(/[^\p{L}\p{N}@]/gu, '');

export function findColumns(headings: readonly string[]): Columns {
  const keys = headings.map(headingKey);
  const matching = (pattern: RegExp): number[] =>
    keys.flatMap((key, index) => (pattern.test(key) ? index : []));
  const best = (field: Field): number[] =>
    HEADINGS[field].map(matching).find((indexes) => indexes.length > 0) ?? [];
  return {
    email: best('email'),
    name: best('name'),
    firstName: best('firstName'),
    lastName: best('lastName'),
    role: best('role'),
    groups: matching(GROUPS_HEADING),
  };
}

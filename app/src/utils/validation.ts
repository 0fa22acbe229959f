/** Form rules. Each defers to the schema that the server applies, and adds the wording. */
import { displayName, emailAddress } from '@bulkhead/protocol/accountValues';
import { MAX_NAME_CHARACTERS } from '@bulkhead/protocol/limits/accounts';
import { MAX_TITLE_CHARACTERS } from '@bulkhead/protocol/limits/messages';
import { characterCount } from '@bulkhead/protocol/payloads';
import { string, type StringSchema } from 'yup';
import { t } from '../translations';

interface WireSchema {
  safeParse(value: unknown): { success: boolean };
}

/** A required field. `problemWith` gives the message for a value that is filled in but wrong. */
export const requiredText = (
  problemWith: (text: string) => string | false = () => false,
): StringSchema =>
  string().test((value, context) => {
    const text = value?.trim() ?? '';
    const message = text === '' ? t('common.required') : problemWith(text);
    return message === false || context.createError({ message });
  });

export const matching = (schema: WireSchema, message: string): StringSchema =>
  requiredText((text) => !schema.safeParse(text).success && message);

export const tooLong = (text: string, limit: number): string | false =>
  characterCount(text) > limit && t('common.tooLong', { limit });

export const emailRule = matching(emailAddress, t('common.invalidEmail'));

export const nameRule = requiredText(
  (text) =>
    tooLong(text, MAX_NAME_CHARACTERS) ||
    (!displayName.safeParse(text).success && t('common.singleLine')),
);

export const chatTitleRule = requiredText((text) => tooLong(text, MAX_TITLE_CHARACTERS));

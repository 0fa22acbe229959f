/** The admin's form as text fields, with the rules that the server applies. */
import {
  credential,
  DEFAULT_FOLDER_TEMPLATE,
  FOLDER_FIELDS,
  folderTemplate,
  keepsSecret,
  serviceAddress,
  type DmsConfig,
  type DmsSettings,
} from '@bulkhead/protocol/documentSystem';
import { MAX_FOLDER_DEPTH } from '@bulkhead/protocol/limits/files';
import { lazy, object, string, type Lazy, type StringSchema } from 'yup';
import { t } from '../../translations';
import { matching } from '../../utils/validation';

export const FIELD_LIST = FOLDER_FIELDS.map((field) => `{${field}}`).join(' ');

const BLANK = {
  authType: 'token' as DmsConfig['authType'],
  baseUrl: '',
  folderTemplate: DEFAULT_FOLDER_TEMPLATE,
  username: '',
  tokenUrl: '',
  clientId: '',
  scope: '',
  secret: '',
};
export type Values = typeof BLANK;

export const valuesOf = (saved: DmsConfig | null): Values => ({ ...BLANK, ...saved });

export function settingsOf(values: Partial<Values>): DmsSettings {
  const text = (name: keyof Values): string => values[name]?.trim() ?? '';
  const common = { baseUrl: text('baseUrl'), folderTemplate: text('folderTemplate') };
  const oauth = { tokenUrl: text('tokenUrl'), clientId: text('clientId'), scope: text('scope') };
  return {
    config:
      values.authType === 'oauth'
        ? { ...common, authType: 'oauth', ...oauth }
        : { ...common, authType: 'token', username: text('username') },
    secret: text('secret') || undefined,
  };
}

export const mayKeepSecret = (saved: DmsConfig | null, values: Partial<Values>): boolean =>
  saved !== null && keepsSecret(saved, settingsOf(values).config);

const optional = (schema: typeof credential, message: string): StringSchema =>
  string().test((text, context) =>
    schema.safeParse(text ?? '').success ? true : context.createError({ message: () => message }),
  );

export function rulesFor(saved: DmsConfig | null): Lazy<object> {
  const address = matching(serviceAddress, t('files.admin.badAddress'));
  const required = matching(credential, t('files.admin.badCredential'));
  const mayBeEmpty = optional(credential, t('files.admin.badCredential'));
  const badTemplate = t('files.admin.badTemplate', { depth: MAX_FOLDER_DEPTH, fields: FIELD_LIST });
  return lazy((values: Partial<Values>) =>
    object({
      baseUrl: address,
      folderTemplate: optional(folderTemplate, badTemplate),
      secret: mayKeepSecret(saved, values) ? mayBeEmpty : required,
      ...(values.authType === 'oauth'
        ? { tokenUrl: address, clientId: required, scope: mayBeEmpty }
        : { username: mayBeEmpty }),
    }),
  );
}

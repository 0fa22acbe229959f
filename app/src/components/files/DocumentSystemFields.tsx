import { dateFields, foldersOf, type DmsConfig } from '@bulkhead/protocol/documentSystem';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { Chip } from '../Chip';
import { FormField } from '../Form';
import { Text } from '../Text';
import { FIELD_LIST, mayKeepSecret, type Values } from './documentSystemForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

export function DocumentSystemFields({ saved }: { saved: DmsConfig | null }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const engine = useEngine();
  const { workspace, me } = useMembership();
  const { values, setFieldValue } = useFormikContext<Values>();
  const example = foldersOf(values.folderTemplate, {
    ...dateFields(engine.now()),
    workspace: workspace.name,
    member: me.displayName,
    chat: t('files.admin.exampleChat'),
  });
  return (
    <>
      <FormField
        {...VERBATIM}
        name="baseUrl"
        inputMode="url"
        label={t('files.admin.baseUrl')}
        placeholder="https://documents.example.com/dav"
      />
      <FormField
        {...VERBATIM}
        name="folderTemplate"
        label={t('files.admin.folderTemplate')}
        hint={t('files.admin.folderHint', { fields: FIELD_LIST, example: `/${example.join('/')}` })}
      />
      <View style={tw`flex-row items-center gap-2`}>
        <Text variant="caption" color="muted" style={tw`flex-1`}>
          {t('files.admin.authType')}
        </Text>
        {(['token', 'oauth'] as const).map((authType) => (
          <Chip
            key={authType}
            label={t(`files.admin.${authType}`)}
            selected={values.authType === authType}
            onPress={() => void setFieldValue('authType', authType)}
          />
        ))}
      </View>
      {values.authType === 'oauth' ? (
        <>
          <FormField
            {...VERBATIM}
            name="tokenUrl"
            inputMode="url"
            label={t('files.admin.tokenUrl')}
          />
          <FormField {...VERBATIM} name="scope" label={t('files.admin.scope')} />
          <FormField {...VERBATIM} name="clientId" label={t('files.admin.clientId')} />
        </>
      ) : (
        <FormField
          {...VERBATIM}
          name="username"
          label={t('files.admin.username')}
          hint={t('files.admin.usernameHint')}
        />
      )}
      <FormField
        {...VERBATIM}
        secureTextEntry
        autoComplete="new-password"
        name="secret"
        label={t(`files.admin.secret.${values.authType}`)}
        hint={mayKeepSecret(saved, values) ? t('files.admin.secretKept') : undefined}
      />
    </>
  );
}

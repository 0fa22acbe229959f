import { updateBranding } from '@bulkhead/protocol/adminSettings';
import { MAX_LOGO_BYTES } from '@bulkhead/protocol/limits/admin';
import { workspace as workspaceSchema } from '@bulkhead/protocol/workspace';
import type { FormikHelpers, FormikProps } from 'formik';
import { imageDimensionsFromData } from 'image-dimensions';
import ImageUp from 'lucide-react-native/icons/image-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { BrandPreview } from '../../components/admin/BrandPreview';
import { pickWholeFile, useLease } from '../../components/admin/files';
import { Swatches } from '../../components/admin/Swatches';
import { Button } from '../../components/Button';
import { Form, FormField, SubmitButton } from '../../components/Form';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { outlets } from '../../services/files/outlets';
import { describeCode, Problem } from '../../utils/errors';
import { nameRule, requiredText } from '../../utils/validation';

const LOGO_LIMIT_KB = MAX_LOGO_BYTES / 1024;

/** Style guides often leave out the #. */
const colorIn = (typed: string): string | undefined =>
  workspaceSchema.shape.primaryColor.safeParse(typed.trim().replace(/^#?/, '#')).data;

interface Values {
  name: string;
  color: string;
}

/** Undefined keeps the present logo, and null removes it. */
type LogoChange = Uint8Array | null | undefined;

interface EditorProps {
  form: FormikProps<Values>;
  logo: LogoChange;
  onLogo: (logo: LogoChange) => void;
}

function Editor({
  form: { values, dirty, setFieldValue },
  logo,
  onLogo,
}: EditorProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.branding' });
  const { workspace } = useMembership();
  const [picked, showPicked] = useLease();
  const changed = dirty || logo !== undefined;
  useDiscardGuard(changed);
  const pickLogo = useAction(async () => {
    const file = await pickWholeFile(MAX_LOGO_BYTES, t('logoTooLarge', { limit: LOGO_LIMIT_KB }));
    if (!file) return;
    const type = imageDimensionsFromData(file.bytes)?.type;
    if (type !== 'png' && type !== 'jpeg') throw new Problem(describeCode('invalid_logo'));
    showPicked(outlets.imageOf(file.bytes, `image/${type}`));
    onLogo(file.bytes);
  });
  const logoUrl = logo === undefined ? workspace.logoUrl : logo && (picked?.uri ?? null);
  const color = colorIn(values.color) ?? workspace.primaryColor;
  return (
    <Screen
      title={t('title')}
      layout="form"
      footer={<SubmitButton label={t('save')} disabled={!changed} />}
    >
      <BrandPreview name={values.name} logoUrl={logoUrl} color={color} />
      <FormField name="name" label={t('name')} hint={t('nameHint')} />
      <View style={tw`gap-1.5`}>
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            compact
            kind="secondary"
            icon={ImageUp}
            label={t('chooseLogo')}
            onPress={pickLogo.run}
          />
          {logoUrl !== null && (
            <Button compact kind="plain" label={t('removeLogo')} onPress={() => onLogo(null)} />
          )}
        </View>
        <Text variant="hint" color="muted">
          {t('logoHint', { limit: LOGO_LIMIT_KB })}
        </Text>
      </View>
      <FormField
        name="color"
        label={t('color')}
        hint={t('colorHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Swatches color={color} onPick={(swatch) => void setFieldValue('color', swatch)} />
    </Screen>
  );
}

export function BrandingScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.branding' });
  const { workspace } = useMembership();
  const toast = useToast();
  const updating = useEndpointMutation(updateBranding);
  const [logo, setLogo] = useState<LogoChange>();
  const [initial] = useState<Values>({ name: workspace.name, color: workspace.primaryColor });
  const save = async (values: Values, { resetForm }: FormikHelpers<Values>): Promise<void> => {
    const body = { name: values.name, primaryColor: colorIn(values.color), logo };
    await updating.mutateAsync({ body });
    resetForm({ values });
    setLogo(undefined);
    toast.done(t('saved'));
  };
  return (
    <Form<Values>
      initialValues={initial}
      validationSchema={object({
        name: nameRule,
        color: requiredText((typed) => !colorIn(typed) && t('colorRule')),
      })}
      onSubmit={save}
    >
      {(form) => <Editor form={form} logo={logo} onLogo={setLogo} />}
    </Form>
  );
}

/** Formik, wired so that a refused submission shows its reason and keeps what was typed. */
import { Formik, useField, useFormikContext, type FormikConfig, type FormikValues } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterDelay } from '../hooks/useAfterDelay';
import { describeError } from '../utils/errors';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { SLOW_AFTER_MS } from './States';
import { TextField, type TextFieldProps } from './TextField';

export function Form<Values extends FormikValues>(props: FormikConfig<Values>): ReactElement {
  // Enter in a field submits too, so the button alone cannot prevent a double submission.
  const pending = useRef<Promise<unknown>>(undefined);
  return (
    <Formik<Values>
      {...props}
      onSubmit={(values, helpers) => {
        const submit = async (): Promise<unknown> => props.onSubmit(values, helpers);
        helpers.setStatus(undefined);
        pending.current ??= submit()
          .catch((error: unknown) => helpers.setStatus(describeError(error)))
          .finally(() => (pending.current = undefined));
        return pending.current;
      }}
    />
  );
}

export function FormField({ name, ...field }: TextFieldProps & { name: string }): ReactElement {
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  const { submitForm, submitCount } = useFormikContext();
  return (
    <TextField
      onSubmitEditing={field.multiline ? undefined : () => void submitForm()}
      {...field}
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={submitCount > 0 ? error : undefined}
    />
  );
}

/** The submit button, under the reason why the last try failed. */
export function SubmitButton(button: Omit<ButtonProps, 'onPress' | 'busy'>): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, status } = useFormikContext();
  const slow = useAfterDelay(isSubmitting, SLOW_AFTER_MS);
  return (
    <>
      {typeof status === 'string' && <Banner tone="danger" icon={CircleAlert} text={status} />}
      {slow && <Banner text={t('common.slow')} />}
      <Button {...button} busy={isSubmitting} onPress={() => void submitForm()} />
    </>
  );
}

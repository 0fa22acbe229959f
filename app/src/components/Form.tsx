/** Formik, wired so that a refused submission shows its reason and keeps what was typed. */
import { Formik, useField, useFormikContext, type FormikConfig, type FormikValues } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAfterDelay } from '../hooks/useAfterDelay';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { describeError } from '../utils/errors';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { SLOW_AFTER_MS } from './States';
import { TextField, type TextFieldProps } from './TextField';

export function Form<Values extends FormikValues>(props: FormikConfig<Values>): ReactElement {
  return (
    <Formik<Values>
      {...props}
      onSubmit={async (values, helpers) => {
        helpers.setStatus(undefined);
        try {
          await props.onSubmit(values, helpers);
        } catch (error) {
          helpers.setStatus(describeError(error));
        }
      }}
    />
  );
}

export function FormField({ name, ...field }: TextFieldProps & { name: string }): ReactElement {
  const [{ value }, { error }, { setValue }] = useField<string>(name);
  const { submitForm, submitCount, isSubmitting } = useFormikContext();
  return (
    <TextField
      onSubmitEditing={field.multiline || isSubmitting ? undefined : () => void submitForm()}
      {...field}
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={submitCount > 0 ? error : undefined}
    />
  );
}

interface SubmitProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  /** Submitting twice does no harm, so a slow try may be repeated before it has failed. */
  repeatable?: boolean;
}

/** The submit button, under the reason why the last try failed. */
export function SubmitButton({ repeatable, ...button }: SubmitProps): ReactElement {
  const { t } = useTranslation();
  const { submitForm, isSubmitting, status } = useFormikContext();
  const slow = useAfterDelay(isSubmitting, SLOW_AFTER_MS);
  const submit = (): void => void submitForm();
  return (
    <>
      {typeof status === 'string' && <Banner tone="danger" icon={CircleAlert} text={status} />}
      {slow && (
        <Banner
          text={t('common.slow')}
          actions={repeatable ? [{ label: t('common.retry'), onPress: submit }] : []}
        />
      )}
      <Button {...button} busy={isSubmitting} onPress={submit} />
    </>
  );
}

/** Asks before the screen is left with changes, unless it is the submission that leaves it. */
export function KeepTyped(): null {
  const { dirty, isSubmitting } = useFormikContext();
  useDiscardGuard(dirty && !isSubmitting);
  return null;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, type StringSchema } from 'yup';
import { Form, FormField, SubmitButton } from '../Form';
import { Sheet } from '../Sheet';

interface Props {
  title: string;
  label: string;
  current: string;
  rule: StringSchema;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function RenameSheet({ title, label, current, rule, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const save = async ({ name }: { name: string }): Promise<void> => {
    if (name.trim() !== current) await onSave(name.trim());
    onClose();
  };
  return (
    <Sheet title={title} layout="form" onClose={onClose}>
      <Form
        initialValues={{ name: current }}
        validationSchema={object({ name: rule })}
        onSubmit={save}
      >
        <>
          <FormField name="name" label={label} autoFocus selectTextOnFocus />
          <SubmitButton label={t('common.save')} />
        </>
      </Form>
    </Sheet>
  );
}

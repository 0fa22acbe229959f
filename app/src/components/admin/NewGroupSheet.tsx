import { createGroup, type ClosedGroup } from '@bulkhead/protocol/adminGroups';
import { groupName } from '@bulkhead/protocol/adminValues';
import { MAX_GROUP_NAME_CHARACTERS } from '@bulkhead/protocol/limits/admin';
import { GROUP_KINDS, type GroupKind } from '@bulkhead/protocol/reach';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { useTheme } from '../../context/ThemeContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { t as translate } from '../../translations';
import { matching } from '../../utils/validation';
import { Form, FormField, SubmitButton } from '../Form';
import { RadioRow } from '../Row';
import { Sheet } from '../Sheet';
import { GROUP_ICONS } from './wording';

export const groupNameRule = matching(
  groupName,
  translate('admin.groups.nameRule', { limit: MAX_GROUP_NAME_CHARACTERS }),
);

interface Props {
  onCreated: (group: ClosedGroup) => void;
  onClose: () => void;
}

export function NewGroupSheet({ onCreated, onClose }: Props): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(undefined, { keyPrefix: 'admin.groups' });
  const create = useEndpointMutation(createGroup);
  return (
    <Sheet title={t('new')} layout="form" onClose={onClose}>
      <Form<{ name: string; kind: GroupKind }>
        initialValues={{ name: '', kind: 'ordinary' }}
        validationSchema={object({ name: groupNameRule })}
        onSubmit={async (body) => {
          const group = await create.mutateAsync({ body });
          onClose();
          onCreated(group);
        }}
      >
        {({ values, setFieldValue }) => (
          <>
            <FormField name="name" label={t('name')} hint={t('nameHint')} autoFocus />
            <View role="radiogroup" style={tw`-mx-5`}>
              {GROUP_KINDS.map((kind) => (
                <RadioRow
                  key={kind}
                  icon={GROUP_ICONS[kind]}
                  label={t(`kinds.${kind}`)}
                  hint={t(`kindHints.${kind}`)}
                  checked={values.kind === kind}
                  onSelect={() => void setFieldValue('kind', kind)}
                />
              ))}
            </View>
            <SubmitButton label={t('create')} />
          </>
        )}
      </Form>
    </Sheet>
  );
}

import { inviteMember } from '@bulkhead/protocol/adminMembers';
import Plus from 'lucide-react-native/icons/plus';
import Shield from 'lucide-react-native/icons/shield';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { lazy, object, string } from 'yup';
import { ChipBar } from '../../components/admin/ChipBar';
import { GroupSheet } from '../../components/admin/pickers';
import type { NamedGroup } from '../../components/admin/proposals';
import { ShownInvite } from '../../components/admin/ShownInvite';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Form, FormField, KeepTyped, SubmitButton } from '../../components/Form';
import { Row, SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useToast } from '../../context/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { emailRule, nameRule } from '../../utils/validation';
import type { AdminScreenProps } from './routes';

interface Values {
  email: string;
  name: string;
  admin: boolean;
  groups: NamedGroup[];
}

const RULES = object({
  email: emailRule,
  name: lazy((name?: string) => (name?.trim() ? nameRule : string())),
});

interface GroupsProps {
  groups: NamedGroup[];
  onChange: (groups: NamedGroup[]) => void;
}

function GroupChoice({ groups, onChange }: GroupsProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const label = t('admin.member.addToGroup');
  return (
    <>
      <Row
        icon={Plus}
        label={label}
        hint={t('admin.invite.groupsHint')}
        onPress={() => setPicking(true)}
      />
      <ChipBar>
        {groups.map((group) => (
          <Chip
            key={group.id}
            removable
            label={group.name}
            onPress={() => onChange(groups.filter((other) => other !== group))}
          />
        ))}
      </ChipBar>
      {picking && (
        <GroupSheet
          mayCreate
          title={label}
          exceptIds={groups.map(({ id }) => id)}
          onPick={(group) => onChange([...groups, group])}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function InviteScreen({ route: { params } }: AdminScreenProps<'AdminInvite'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const toast = useToast();
  const inviting = useEndpointMutation(inviteMember);

  const submit = async ({ email, name, admin, groups }: Values): Promise<void> => {
    const { member, invite } = await inviting.mutateAsync({
      body: {
        email,
        displayName: name.trim() || undefined,
        role: admin ? 'admin' : 'member',
        groupIds: groups.map(({ id }) => id),
      },
    });
    if (invite) return;
    toast.done(t('admin.invite.sent', { email: member.email }));
    goBack();
  };

  if (inviting.data?.invite) {
    return (
      <Screen title={t('admin.invite.shown.title')} layout="form">
        <ShownInvite invite={inviting.data.invite} />
        <Button label={t('common.done')} onPress={goBack} />
      </Screen>
    );
  }
  const { email = '', displayName = '' } = params?.former ?? {};
  return (
    <Form<Values>
      initialValues={{ email, name: displayName, admin: false, groups: [] }}
      validationSchema={RULES}
      onSubmit={submit}
    >
      {({ values, setFieldValue }) => (
        <Screen
          title={t('admin.invite.title')}
          layout="form"
          footer={<SubmitButton label={t('admin.invite.send')} />}
        >
          <KeepTyped />
          <FormField
            name="email"
            label={t('admin.invite.email')}
            hint={t('admin.invite.emailHint')}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
          />
          <FormField name="name" label={t('admin.invite.name')} autoComplete="off" />
          <View style={tw`-mx-5`}>
            <GroupChoice
              groups={values.groups}
              onChange={(groups) => void setFieldValue('groups', groups)}
            />
            <SwitchRow
              icon={Shield}
              label={t('admin.member.admin')}
              hint={t('admin.member.adminHint')}
              checked={values.admin}
              onChange={(on) => void setFieldValue('admin', on)}
            />
          </View>
        </Screen>
      )}
    </Form>
  );
}

import {
  disconnectDocumentSystem,
  readDocumentSystem,
  saveDocumentSystem,
  testDocumentSystem,
  type ConnectionProblem,
  type DmsConfig,
} from '@bulkhead/protocol/documentSystem';
import { useFormikContext } from 'formik';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DocumentSystemFields } from '../../components/files/DocumentSystemFields';
import {
  rulesFor,
  settingsOf,
  valuesOf,
  type Values,
} from '../../components/files/documentSystemForm';
import { Form, KeepTyped, SubmitButton } from '../../components/Form';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useConfirm } from '../../context/PromptContext';
import { useToast } from '../../context/ToastContext';
import { useAction } from '../../hooks/useAction';
import { useEndpoint, useEndpointMutation } from '../../hooks/useEndpoint';

/** Tries what is typed, saved or not. The result shows only until a field changes. */
function ConnectionTest(): ReactElement {
  const { t } = useTranslation();
  const { api } = useEngine();
  const { values, validateForm, submitForm } = useFormikContext<Values>();
  const [result, setResult] = useState<{ values: Values; problem: ConnectionProblem | null }>();
  const test = useAction(async () => {
    setResult(undefined);
    // An invalid form is not saved by a submission, which only brings out its errors.
    if (Object.keys(await validateForm()).length > 0) return submitForm();
    setResult({ values, ...(await api.call(testDocumentSystem, { body: settingsOf(values) })) });
  });
  const problem = result?.values === values ? result.problem : undefined;
  return (
    <>
      <Button
        kind="secondary"
        icon={PlugZap}
        label={t('files.admin.test')}
        busy={test.busy}
        onPress={test.run}
      />
      {problem === null && (
        <Banner tone="success" icon={CircleCheck} text={t('files.admin.works')} />
      )}
      {problem && <Banner tone="danger" icon={CircleAlert} text={t(`files.problems.${problem}`)} />}
    </>
  );
}

function Disconnect(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { resetForm } = useFormikContext<Values>();
  const { mutateAsync } = useEndpointMutation(disconnectDocumentSystem);
  const disconnect = useAction(async () => {
    const confirmed = await confirm({
      title: t('files.admin.disconnectTitle'),
      text: t('files.admin.disconnectText'),
      confirmLabel: t('files.admin.disconnect'),
      icon: Unplug,
      danger: true,
    });
    if (!confirmed) return;
    await mutateAsync({});
    resetForm({ values: valuesOf(null) });
    toast.done(t('files.admin.disconnected'));
  });
  return (
    <Button
      kind="plain"
      label={t('files.admin.disconnect')}
      busy={disconnect.busy}
      onPress={disconnect.run}
    />
  );
}

function Settings({ saved }: { saved: DmsConfig | null }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { policy } = useMembership();
  const save = useEndpointMutation(saveDocumentSystem);
  return (
    <Form<Values>
      initialValues={valuesOf(saved)}
      validationSchema={rulesFor(saved)}
      onSubmit={async (values, { resetForm }) => {
        const { config } = await save.mutateAsync({ body: settingsOf(values) });
        resetForm({ values: valuesOf(config) });
        toast.done(t('common.saved'));
      }}
    >
      <>
        <KeepTyped />
        <Banner text={t('files.admin.about')} />
        {!policy.allowExport && <Banner tone="warning" text={t('files.admin.exportOff')} />}
        <DocumentSystemFields saved={saved} />
        <ConnectionTest />
        <SubmitButton repeatable label={t('common.save')} />
        {saved && <Disconnect />}
      </>
    </Form>
  );
}

export function DocumentSystemScreen(): ReactElement {
  const { t } = useTranslation();
  const system = useEndpoint(readDocumentSystem, {});
  return (
    <Screen title={t('files.admin.title')} layout="form">
      <Loaded query={system}>{({ config }) => <Settings saved={config} />}</Loaded>
    </Screen>
  );
}

import type { Engine } from '@bulkhead/client';
import Clock from 'lucide-react-native/icons/clock';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object, string } from 'yup';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LockedCallBanner } from '../../components/device/LockedCallBanner';
import { PasscodeField } from '../../components/device/PasscodeField';
import { Form, SubmitButton } from '../../components/Form';
import { IconDisc } from '../../components/Icon';
import { OverlayHost } from '../../components/Overlay';
import { Text } from '../../components/Text';
import { PromptProvider, useConfirm } from '../../context/PromptContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { appLock, locked } from '../../services/lock/appLock';
import { explainRefusal } from '../../services/lock/refusals';
import { reportFault } from '../../services/platform/faults';
import { inForeground } from '../../services/platform/foreground';
import { KeyboardAvoidingView } from '../../services/platform/keyboard';
import { useUnsentCount } from '../../services/platform/settings';

// A closed or failed prompt needs no message: the passcode field is right there.
const tryBiometrics = (): void => void appLock.unlockWithBiometrics().catch(() => undefined);

/** After the right passcode the button spins until the app takes this screen's place. */
const untilReplaced = (): Promise<never> => new Promise(() => undefined);

/** The app can lock again while it starts behind this screen, and must then ask afresh. */
function useTimesLocked(): number {
  const [times, setTimes] = useState(0);
  useEffect(() => locked.subscribe(() => locked.get() && setTimes((count) => count + 1)), []);
  return times;
}

function BiometricsButton(): ReactElement {
  const { t } = useTranslation();
  const showing = useObservable(inForeground);
  const prompted = useRef(false);
  useEffect(() => {
    // Once only: on some phones the prompt itself sends the app to the background.
    if (!showing || prompted.current) return;
    prompted.current = true;
    tryBiometrics();
  }, [showing]);
  return (
    <Button
      kind="secondary"
      icon={ScanFace}
      label={t('device.lock.useBiometrics')}
      onPress={tryBiometrics}
    />
  );
}

/** Nothing leaves until the first unlock, which whoever wrote it would not expect. */
function UnsentBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnsentCount();
  return count > 0 ? <Banner icon={Clock} text={t('device.lock.unsent', { count })} /> : null;
}

function ForgotButton(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const offerErasure = async (): Promise<void> => {
    const confirmed = await confirm({
      title: t('device.lock.erase.title'),
      text: t('device.lock.erase.text'),
      confirmLabel: t('device.lock.erase.confirm'),
      icon: Trash,
      danger: true,
    });
    if (confirmed) await appLock.erase();
  };
  return (
    <Button
      kind="plain"
      label={t('device.lock.forgot')}
      onPress={() => void offerErasure().catch(reportFault)}
    />
  );
}

interface Props {
  /** Null before the first unlock. */
  engine: Engine | null;
  biometrics: boolean;
}

export const LockScreen = memo(function LockScreen({ engine, biometrics }: Props): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const timesLocked = useTimesLocked();
  return (
    <OverlayHost>
      <PromptProvider>
        <KeyboardAvoidingView
          behavior="padding"
          style={[tw`flex-1`, { marginTop: top, marginBottom: bottom }]}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`w-full max-w-form grow justify-center gap-4 self-center p-6`}
          >
            <LockedCallBanner engine={engine} />
            {!engine && <UnsentBanner />}
            <View style={tw`mb-2 items-center gap-2`}>
              <IconDisc glyph={LockKeyhole} size={88} />
              <Text role="heading" variant="headline" style={tw`mt-2`}>
                {t('device.lock.locked')}
              </Text>
              <Text color="muted">{t('device.lock.lockedHint')}</Text>
            </View>
            <Form
              key={timesLocked}
              initialValues={{ passcode: '' }}
              validationSchema={object({ passcode: string().required(t('common.required')) })}
              onSubmit={({ passcode }, { resetForm }) =>
                appLock.unlock(passcode).then(untilReplaced, (error: unknown) => {
                  resetForm();
                  explainRefusal(error);
                })
              }
            >
              <>
                <PasscodeField
                  autoFocus={!biometrics}
                  name="passcode"
                  label={t('device.lock.passcode')}
                />
                <SubmitButton label={t('device.lock.unlock')} />
              </>
            </Form>
            {biometrics && <BiometricsButton />}
            <ForgotButton />
          </ScrollView>
        </KeyboardAvoidingView>
      </PromptProvider>
    </OverlayHost>
  );
});

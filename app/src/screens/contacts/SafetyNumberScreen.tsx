import type { SafetyNumber } from '@bulkhead/client';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { KeyCode, KeyPicture } from '../../components/profile/KeyCode';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { useLoad } from '../../hooks/useEndpoint';
import { usePerson } from '../../hooks/useViews';
import { nameOf } from '../../utils/names';
import type { PersonScreenProps } from './routes';

export function SafetyNumberScreen({ route }: PersonScreenProps): ReactElement {
  const { userId } = route.params;
  const { tw } = useTheme();
  const { t } = useTranslation();
  const engine = useEngine();
  const person = usePerson(userId);
  const { verified, keyChanged } = person;
  const number = useLoad(['safety number', userId, keyChanged], () =>
    engine.people.safetyNumber(userId),
  );
  const toggle = useAction(({ identityKey }: SafetyNumber) =>
    engine.people.setVerified(userId, identityKey, !verified),
  );
  return (
    <Screen title={t('contacts.safety.title')} layout="form">
      <Loaded query={number}>
        {(safety) => (
          <View style={tw`w-full max-w-form gap-5 self-center`}>
            {keyChanged && (
              <Banner
                tone="warning"
                icon={ShieldAlert}
                text={t('contacts.safety.changedWarning')}
              />
            )}
            <View style={tw`items-center gap-2`}>
              <Text variant="headline" style={tw`text-center`}>
                {nameOf(person)}
              </Text>
              <Tag
                tone={verified ? 'success' : 'warning'}
                label={t(verified ? 'contacts.safety.verified' : 'contacts.safety.unverified')}
              />
            </View>
            <KeyCode digits={safety.digits} />
            <Text color="muted" style={tw`text-center`}>
              {t('contacts.safety.explanation', { name: nameOf(person) })}
            </Text>
            <Button
              kind={verified ? 'secondary' : 'primary'}
              label={t(verified ? 'contacts.safety.clear' : 'contacts.safety.mark')}
              busy={toggle.busy}
              onPress={() => toggle.run(safety)}
            />
            <KeyPicture digits={safety.digits} />
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

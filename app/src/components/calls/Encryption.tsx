import type { CallView } from '@bulkhead/client/calls/index';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { usePerson } from '../../hooks/useViews';
import { nameOf } from '../../utils/names';
import { Avatar } from '../Avatar';
import { Banner } from '../Banner';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { participantIds } from './wording';

export function EncryptionBadge({ onPress }: { onPress: () => void }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={tw`min-h-11 shrink justify-center`}>
      <View style={tw`flex-row items-center gap-1.5 rounded-full bg-white/15 px-3 py-1.5`}>
        <Icon glyph={ShieldCheck} size={15} color="white" />
        <Text variant="caption" color="white" style={tw`shrink`}>
          {t('calls.encryption.verified')}
        </Text>
      </View>
    </Touchable>
  );
}

export function KeyChangeWarning({ userId }: { userId: string }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const name = nameOf(usePerson(userId));
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      text={t('calls.encryption.warning', { name })}
      style={tw`mt-3 w-full max-w-96`}
    />
  );
}

function SafetyRow(props: { userId: string; onOpen: (userId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const person = usePerson(props.userId);
  const unchanged = person.verified ? 'personVerified' : 'personUnverified';
  return (
    <Row
      label={nameOf(person)}
      hint={t(`calls.encryption.${person.keyChanged ? 'keyChanged' : unchanged}`)}
      leading={<Avatar name={nameOf(person)} />}
      trailing={person.verified ? <Icon glyph={ShieldCheck} color="success" /> : undefined}
      onPress={() => props.onOpen(props.userId)}
    />
  );
}

interface SheetProps {
  call: CallView;
  onOpenSafetyNumber: (userId: string) => void;
  onClose: () => void;
}

export function EncryptionSheet({ call, onOpenSafetyNumber, onClose }: SheetProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`calls.encryption.${call.verified ? 'verified' : 'pending'}`)}
      onClose={onClose}
    >
      {call.verified && (
        <Banner
          tone="success"
          icon={ShieldCheck}
          text={t('calls.encryption.text')}
          style={tw`mx-4 mb-2`}
        />
      )}
      {participantIds(call).map((userId) => (
        <SafetyRow key={userId} userId={userId} onOpen={onOpenSafetyNumber} />
      ))}
    </Sheet>
  );
}

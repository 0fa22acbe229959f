import {
  RETENTION_CHOICES,
  isRetentionAllowed,
  type RetentionSeconds,
} from '@bulkhead/protocol/retention';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { WithChat } from '../../components/conversation/WithChat';
import { RadioRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useEngine } from '../../context/EngineContext';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { useAction } from '../../hooks/useAction';
import { retentionLabel } from '../../utils/time';
import type { ChatScreenProps } from './routes';

const CHOICES = [null, ...RETENTION_CHOICES];

export function RetentionScreen({ route: { params } }: ChatScreenProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const engine = useEngine();
  const { policy } = useMembership();
  const choose = useAction((choice: RetentionSeconds) =>
    engine.chats.setRetention(params.chatId, choice),
  );
  const forced = policy.forcedRetentionSeconds;
  const maximum = t('chats.retention.aboveMaximum', {
    duration: retentionLabel(policy.maxRetentionSeconds),
  });
  return (
    <WithChat chatId={params.chatId}>
      {(chat) => (
        <Screen title={t('chats.retention.title')} layout="sections">
          <Banner icon={Timer} text={t('chats.retention.explanation')} style={tw`mx-3 mt-4`} />
          <Section
            note={
              forced ? t('chats.retention.forced', { duration: retentionLabel(forced) }) : undefined
            }
          >
            {CHOICES.map((choice) => {
              const allowed = isRetentionAllowed(choice, policy);
              const checked = choice === chat.retentionSeconds;
              return (
                <RadioRow
                  key={choice ?? 'off'}
                  label={retentionLabel(choice)}
                  hint={allowed || forced ? undefined : maximum}
                  checked={checked}
                  disabled={!allowed}
                  onSelect={() => checked || choose.run(choice)}
                />
              );
            })}
          </Section>
        </Screen>
      )}
    </WithChat>
  );
}

/** What a screen shows in place of its content: nothing yet, still loading, or failed. */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAfterDelay } from '../hooks/useAfterDelay';
import { describeError, isOffline } from '../utils/errors';
import { Button } from './Button';
import { IconDisc, type Glyph } from './Icon';
import { Text } from './Text';

export const SLOW_AFTER_MS = 6000;

interface EmptyProps {
  title: string;
  text?: string;
  icon?: Glyph;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ title, text, icon, action }: EmptyProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`w-full max-w-form items-center gap-2 self-center px-8 py-10`}>
      {icon && <IconDisc glyph={icon} size={76} />}
      <Text variant="title" style={tw`mt-2 text-center font-semibold`}>
        {title}
      </Text>
      {text && (
        <Text color="muted" style={tw`text-center`}>
          {text}
        </Text>
      )}
      {action && <Button {...action} style={tw`mt-3`} />}
    </View>
  );
}

/** A spinner, joined by an offer to try again when the wait grows long. */
export function LoadingState({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const slow = useAfterDelay(onRetry !== undefined, SLOW_AFTER_MS);
  return (
    <View style={tw`items-center gap-3 px-8 py-10`}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors['brand-ink']}
      />
      {slow && onRetry && (
        <>
          <Text color="muted">{t('common.slow')}</Text>
          <Button compact kind="secondary" label={t('common.retry')} onPress={onRetry} />
        </>
      )}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const offline = isOffline(error);
  return (
    <EmptyState
      icon={offline ? WifiOff : CircleAlert}
      title={offline ? t('common.noConnection') : t('common.loadFailed')}
      text={offline ? t('common.noConnectionHint') : describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState title={t('common.noMatches')} text={t('common.noMatchesHint')} />;
}

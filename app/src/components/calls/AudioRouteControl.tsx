import type { AudioRoute, AudioRoutes } from '@bulkhead/client/calls/index';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import Headphones from 'lucide-react-native/icons/headphones';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEngine } from '../../context/EngineContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { Dialog } from '../Dialog';
import { Icon, type Glyph } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CallControl } from './CallControl';

const GLYPHS: Record<AudioRoute, Glyph> = {
  earpiece: Smartphone,
  speaker: Volume2,
  wired: Headphones,
  bluetooth: Bluetooth,
};

export const isHeadset = (route: AudioRoute): boolean => route === 'wired' || route === 'bluetooth';

function RoutePicker({
  routes,
  onClose,
}: {
  routes: AudioRoutes;
  onClose: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { calls } = useEngine();
  const { bottom } = useSafeAreaInsets();
  return (
    <Dialog
      label={t('calls.route.title')}
      position="bottom"
      onClose={onClose}
      style={[
        tw`max-w-sheet rounded-t-[20px] border-0 bg-night px-3`,
        { paddingBottom: bottom + 12 },
      ]}
    >
      <Text role="heading" variant="title" color="white" style={tw`px-3 pb-3 pt-5`}>
        {t('calls.route.title')}
      </Text>
      {routes.available.map((route) => {
        const selected = route === routes.selected;
        return (
          <Touchable
            key={route}
            role="radio"
            aria-checked={selected}
            onPress={() => {
              calls.selectRoute(route);
              onClose();
            }}
            style={tw`min-h-13 flex-row items-center gap-3.5 rounded-xl px-3 ${selected ? 'bg-white/15' : ''}`}
          >
            <Icon glyph={GLYPHS[route]} color="white" />
            <Text variant="label" color="white" style={tw`flex-1`}>
              {t(`calls.route.${route}`)}
            </Text>
            {selected && <Icon glyph={Check} color="white" />}
          </Touchable>
        );
      })}
    </Dialog>
  );
}

/** A switch for the speaker, or a picker once there is a headset. A browser has no choice. */
export function AudioRouteControl(): ReactElement | null {
  const { t } = useTranslation();
  const { calls } = useEngine();
  const routes = useObservable(calls.routes);
  const [picking, setPicking] = useState(false);
  if (!routes || routes.available.length < 2) return null;
  const { available, selected } = routes;
  if (available.some(isHeadset)) {
    return (
      <>
        <CallControl
          icon={GLYPHS[selected]}
          label={t(`calls.route.${selected}`)}
          fullLabel={t('calls.route.title')}
          onPress={() => setPicking(true)}
        />
        {picking && <RoutePicker routes={routes} onClose={() => setPicking(false)} />}
      </>
    );
  }
  const onSpeaker = selected === 'speaker';
  return (
    <CallControl
      icon={Volume2}
      label={t('calls.speaker')}
      engaged={onSpeaker}
      onPress={() => calls.selectRoute(onSpeaker ? 'earpiece' : 'speaker')}
    />
  );
}

import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useRef } from 'react';
import { useEngine } from '../../context/EngineContext';
import { useConfirm } from '../../context/PromptContext';
import { useToast } from '../../context/ToastContext';
import { useObservable } from '../../hooks/useObservable';
import { openMicrophoneSettings } from '../../services/calls/microphonePermission';
import { t } from '../../translations';
import { isHeadset } from './AudioRouteControl';

/** Says why a call could not start, and that its audio has moved to a new headset. */
export function useCallAlerts(): void {
  const { calls } = useEngine();
  const toast = useToast();
  const confirm = useConfirm();
  const obstacle = useObservable(calls.obstacle);
  const routes = useObservable(calls.routes);
  const earlierRoutes = useRef(routes);

  useEffect(() => {
    if (obstacle === null) return;
    calls.dismiss();
    if (obstacle !== 'microphone_denied') return toast.problem(t(`calls.obstacle.${obstacle}`));
    confirm({
      icon: MicOff,
      title: t('calls.microphone.title'),
      text: t(openMicrophoneSettings ? 'calls.microphone.text' : 'calls.microphone.browserText'),
      confirmLabel: t(openMicrophoneSettings ? 'calls.microphone.openSettings' : 'common.done'),
    })
      .then((confirmed) => (confirmed ? openMicrophoneSettings?.() : undefined))
      .catch(toast.error);
  }, [obstacle, calls, toast, confirm]);

  useEffect(() => {
    const earlier = earlierRoutes.current;
    earlierRoutes.current = routes;
    if (!routes || !earlier || earlier.available.includes(routes.selected)) return;
    if (isHeadset(routes.selected)) {
      toast.done(t('calls.route.moved', { route: t(`calls.route.${routes.selected}`) }));
    }
  }, [routes, toast]);
}

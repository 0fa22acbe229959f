import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useRef } from 'react';
import { useEngine } from '../../context/EngineContext';
import { useConfirm } from '../../context/PromptContext';
import { useToast } from '../../context/ToastContext';
import { useObservable } from '../../hooks/useObservable';
import { openMicrophoneSettings } from '../../services/calls/microphonePermission';
import { t } from '../../translations';
import { isHeadset } from './AudioRouteControl';
import { isOrdinaryEnd } from './wording';

/** Says why a call could not start, that one out of view has ended, or that its audio has moved. */
export function useCallAlerts({ callInView }: { callInView: boolean }): void {
  const { calls } = useEngine();
  const toast = useToast();
  const confirm = useConfirm();
  const obstacle = useObservable(calls.obstacle);
  const ended = useObservable(calls.ended);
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
    if (!ended || callInView) return;
    calls.dismiss();
    const text = t(`calls.ended.${ended.reason}`);
    if (isOrdinaryEnd(ended)) toast.done(text);
    else toast.problem(text);
  }, [ended, callInView, calls, toast]);

  useEffect(() => {
    const earlier = earlierRoutes.current;
    earlierRoutes.current = routes;
    if (!routes || !earlier || earlier.available.includes(routes.selected)) return;
    if (isHeadset(routes.selected)) {
      toast.done(t('calls.route.moved', { route: t(`calls.route.${routes.selected}`) }));
    }
  }, [routes, toast]);
}

import type { Network } from '@bulkhead/client/platform';
import { inForeground } from './foreground';
import { watchConnectivity } from './connectivity';

export const network: Network = {
  onChange(listener) {
    const stops = [
      watchConnectivity(listener),
      inForeground.subscribe(() => {
        if (inForeground.get()) listener(true);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

import NativeCaptureProtection from '../../native/NativeCaptureProtection';
import type { CaptureShield } from './shieldTypes';

export const captureShield: CaptureShield = {
  apply: ({ block, hideInSwitcher }) => NativeCaptureProtection.configure(block, hideInSwitcher),
  onCapture(listener) {
    const subscription = NativeCaptureProtection.onScreenshot(listener);
    return () => subscription.remove();
  },
};

export interface ShieldSettings {
  block: boolean;
  hideInSwitcher: boolean;
  /** Names the viewer, where a capture cannot be blocked. */
  watermark: string;
}

export interface CaptureShield {
  apply(settings: ShieldSettings): void;
  /** Hears the captures that got past the block and could be detected. */
  onCapture(listener: () => void): () => void;
}

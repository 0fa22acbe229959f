/** None of this goes through React Query, whose cache would keep a file after its message has gone. */
import type { Attachment } from '@bulkhead/client';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useEngine } from '../../context/EngineContext';
import { outlets } from '../../services/files/outlets';
import { kindOf, NO_PREVIEW, previewOf, type Preview } from '../../services/files/previews';
import { reportFault } from '../../services/platform/faults';

/** The percentage moved, while the file is in transit. */
export function useTransfer({ localId }: Attachment): number | undefined {
  const { progress } = useEngine().attachments;
  return useSyncExternalStore(progress.subscribe, () => progress.get().get(localId));
}

/** Undefined while loading, and null from the moment that the message has gone. */
export function useAttachment(messageKey: string): Attachment | null | undefined {
  const { chats, attachments } = useEngine();
  const [attachment, setAttachment] = useState<Attachment | null>();
  useEffect(() => {
    const look = (): void =>
      void chats.message(messageKey).then((message) => {
        const found = message?.content.type === 'text' ? message.content.attachment : undefined;
        setAttachment((shown) => (found && shown !== null ? (shown ?? found) : null));
      }, reportFault);
    look();
    return attachments.onRemoval(look);
  }, [chats, attachments, messageKey]);
  return attachment;
}

export interface PreviewState {
  preview?: Preview;
  /** For an image. */
  uri?: string;
  error?: unknown;
}

/** A file with no preview is still fetched, so that it is here when it is wanted. */
export function usePreview(
  messageKey: string,
  attachment: Attachment,
  mostPixels: number,
): PreviewState & { retry: () => void } {
  const { attachments } = useEngine();
  const [state, setState] = useState<PreviewState>({});
  const [attempt, setAttempt] = useState(0);
  const kind = kindOf(attachment);
  useEffect(() => {
    let wanted = true;
    let release = (): void => undefined;
    const load = async (): Promise<PreviewState> => {
      if (kind === 'other')
        return attachments.verify(messageKey).then(() => ({ preview: NO_PREVIEW }));
      const preview = previewOf(kind, await attachments.read(messageKey), mostPixels);
      if (preview.kind !== 'image' || !wanted) return { preview };
      const lease = outlets.imageOf(preview.bytes, preview.mimeType);
      release = lease.release;
      return { preview, uri: lease.uri };
    };
    void load()
      .catch((error: unknown) => ({ error }))
      .then((loaded) => wanted && setState(loaded));
    return () => {
      wanted = false;
      release();
    };
  }, [attachments, messageKey, kind, mostPixels, attempt]);
  const retry = (): void => {
    setState({});
    setAttempt((count) => count + 1);
  };
  return { ...state, retry };
}

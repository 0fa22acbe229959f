export async function requestMicrophone(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  if (state !== 'prompt') return state === 'granted';
  // A page can ask only by opening the microphone, so it is closed again at once.
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  stream?.getTracks().forEach((track) => track.stop());
  return stream !== null;
}

export const openMicrophoneSettings: (() => Promise<void>) | null = null;

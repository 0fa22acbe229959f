export function watchConnectivity(listener: (online: boolean) => void): () => void {
  const watching = new AbortController();
  addEventListener('online', () => listener(true), { signal: watching.signal });
  addEventListener('offline', () => listener(false), { signal: watching.signal });
  return () => watching.abort();
}

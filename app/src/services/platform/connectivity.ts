import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address, and an air-gapped network would count as offline.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the loss of a network, its return, and a move from one kind to another. */
export function watchConnectivity(listener: (online: boolean) => void): () => void {
  let previous: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // NetInfo also reports each change of signal strength.
    const current = `${type}:${isConnected}`;
    if (previous !== undefined && previous !== current) listener(isConnected !== false);
    previous = current;
  });
}

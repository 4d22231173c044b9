import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

function isUsable(state: NetworkState): boolean {
  return state.isConnected === true && state.isInternetReachable !== false;
}

export async function isOnline(): Promise<boolean> {
  return isUsable(await getNetworkStateAsync());
}

/** Phones repeat a state many times over, so only a step from offline to online counts. */
export function onReconnect(listener: () => void): () => void {
  let wasOnline = isOnline().catch(() => false);
  const subscription = addNetworkStateListener(async (state) => {
    const before = wasOnline;
    wasOnline = Promise.resolve(isUsable(state));
    if (isUsable(state) && !(await before)) listener();
  });
  return () => subscription.remove();
}

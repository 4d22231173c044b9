import { device } from '../device';

export const getNetworkStateAsync = async () => ({
  isConnected: device.isOnline,
  isInternetReachable: device.isOnline,
});

export function addNetworkStateListener(listener: (state: object) => void) {
  device.networkListeners.add(listener);
  return { remove: () => device.networkListeners.delete(listener) };
}

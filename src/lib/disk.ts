import AsyncStorage from '@react-native-async-storage/async-storage';

/** The device's key-value storage. Only the write of a single key is atomic. */
export const disk = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  write: (key: string, text: string): Promise<void> => AsyncStorage.setItem(key, text),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};

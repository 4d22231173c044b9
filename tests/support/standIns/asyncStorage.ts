import { device } from '../device';

const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;
const { life } = device;
const never = new Promise(() => {});

async function reach(operation: 'read' | 'write', key: string) {
  if (life === device.life) await device.beforeDisk(operation, key);
  if (life !== device.life) await never;
}

export default {
  async getItem(key: string) {
    await reach('read', key);
    const text = device.stored.get(key) ?? null;
    if (text && text.length > ANDROID_VALUE_LIMIT) throw new Error('Row too big to fit into CursorWindow');
    device.bytes.read += text?.length ?? 0;
    return text;
  },
  async setItem(key: string, text: string) {
    await reach('write', key);
    device.stored.set(key, text);
    device.bytes.written += text.length;
    device.afterWrite(key);
    if (life !== device.life) await never;
  },
  async removeItem(key: string) {
    await reach('write', key);
    device.stored.delete(key);
  },
};

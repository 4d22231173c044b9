import { device } from '../device';

export const getLocales = () => [{ languageTag: device.language }];

import { device } from '../device';

export default {
  open: async () => ({ action: 'dateSetAction', timestamp: device.pickedMoment, utcOffset: 0 }),
};

import type { Windows } from './windowsContract';

export const windows: Windows = {
  lock: async () => () => {},
  announce() {},
  onAnnouncement() {},
  keepOnLeaving() {},
  warnBeforeClosing() {},
  requestPersistence: async () => 'device',
};

import type { Windows } from './windowsContract';

export const windows: Windows = {
  lock: async () => () => {},
  announce() {},
  onAnnouncement() {},
  onPreferenceChange() {},
  declareUnsaved() {},
  unsavedElsewhere: async () => [],
  keepOnLeaving() {},
  warnBeforeClosing() {},
  requestPersistence: async () => 'device',
  homeScreen: () => 'notNeeded',
};

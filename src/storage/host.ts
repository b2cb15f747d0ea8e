import type { Host } from './hostContract';

export const host: Host = {
  claim: async () => () => {},
  announce() {},
  onAnnouncement() {},
  keepOnLeaving() {},
  warnBeforeClosing() {},
  askToKeepFiles: async () => 'device',
};

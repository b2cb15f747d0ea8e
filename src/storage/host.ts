import type { Host } from './hostContract';

export const host: Host = {
  claim: async () => () => {},
  announce() {},
  onAnnouncement() {},
  warnBeforeClosing() {},
  askToKeepFiles: async () => 'device',
};

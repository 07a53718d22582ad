import type { Notifications } from './types';

/** A closed page can be woken only by a push server, so the browser has badges and no reminders. */
export const notifications: Notifications = {
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  scheduledIds: async () => [],
  async schedule() {},
  async cancel() {},
  async clear() {},
  onTap: () => () => {},
};

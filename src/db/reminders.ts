import type { Reminder } from '@/domain/deadlines/reminders';

import { Table } from './table';

export const remindersTable = new Table<Reminder>('reminders', {
  id: 'plain',
  deadline: 'plain',
  fireAt: 'plain',
  notificationId: 'plain',
});

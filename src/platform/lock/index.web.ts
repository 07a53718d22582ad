import type { Lock } from './types';

export const lock: Lock = {
  isAvailable: async () => false,
  unlock: async () => 'unavailable',
  isSystemScreenOpen: () => false,
};

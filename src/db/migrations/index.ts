import { firstFormat } from './001-first-format';

/** A database's format is the number of these that it has had. */
export const MIGRATIONS = [firstFormat];

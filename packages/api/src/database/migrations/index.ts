import { Accounts1798761600000 } from './1798761600000-accounts.ts';

export const migrations = [Accounts1798761600000];

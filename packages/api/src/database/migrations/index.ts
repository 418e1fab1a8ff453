import { Accounts1798761600000 } from './1798761600000-accounts.ts';
import { Documents1798848000000 } from './1798848000000-documents.ts';

export const migrations = [Accounts1798761600000, Documents1798848000000];

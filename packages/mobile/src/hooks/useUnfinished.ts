import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/session/account';
import {
  createUnfinishedStore,
  type UnfinishedState,
  type UnfinishedStore,
} from '@/stores/unfinished.store';
import { useAccount } from './useAccount';
import { useAccountStorage, type WorkStorage } from './useAccountStorage';

const storesByAccount = new WeakMap<Account, UnfinishedStore>();

function storeOf(account: Account, storage: WorkStorage): UnfinishedStore {
  const store =
    storesByAccount.get(account) ?? createUnfinishedStore(storage, account.device.newId);
  storesByAccount.set(account, store);
  return store;
}

export function useUnfinishedStore(): UnfinishedStore {
  const account = useAccount();
  const storage = useAccountStorage();
  return useMemo(() => storeOf(account, storage), [account, storage]);
}

export function useUnfinished<Slice>(select: (state: UnfinishedState) => Slice): Slice {
  return useStore(useUnfinishedStore(), select);
}

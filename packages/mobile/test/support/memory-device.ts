import { randomUUID } from 'node:crypto';
import type { Device, KeyValueStorage } from '../../src/offline/device';

export const NOW = new Date('2026-03-01T10:00:00.000Z');

/** AsyncStorage in memory, with a size limit. */
export class MemoryStorage implements KeyValueStorage {
  capacity = Infinity;

  constructor(readonly items = new Map<string, string>()) {}

  get size() {
    return [...this.items].reduce((total, [key, value]) => total + key.length + value.length, 0);
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    const growth = value.length - (this.items.get(key)?.length ?? -key.length);
    if (this.capacity < Infinity && this.size + growth > this.capacity)
      throw new Error('database or disk is full');
    this.items.set(key, value);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.items.get(key) ?? null] as const);
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.items.delete(key));
  }
}

export function memoryDevice(overrides: Partial<Device> = {}): Device {
  return {
    storage: new MemoryStorage(),
    cacheBudget: 3_500_000,
    newId: () => randomUUID(),
    now: () => NOW,
    removeFiles: () => undefined,
    exclusive: (_name, work) => work(),
    watchStorage: () => () => undefined,
    ...overrides,
  };
}

import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../ports/observable';
import { defineTable, type TableDependencies } from '../storage/table';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './settings';

const SETTINGS_ROW_ID = 'user';
const settingsTable = defineTable('settings', z.object({ id: z.literal(SETTINGS_ROW_ID), values: settingsSchema }));

export interface SettingsService {
  store: Observable<Settings>;
  loadSettings(): Promise<{ damagedRowCount: number }>;
  /** Takes effect at once. Rejects if the write fails; the change then lasts until the app closes. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

export function createSettingsService(dependencies: TableDependencies): SettingsService {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  return {
    store,
    async loadSettings() {
      const { rows, damagedRowCount } = await settingsTable.loadRows(dependencies);
      store.setState(rows[0]?.values ?? DEFAULT_SETTINGS);
      return { damagedRowCount };
    },
    async updateSettings(changes) {
      store.setState(changes);
      await dependencies.keyValueStore.writeBatch([
        settingsTable.createPut({ id: SETTINGS_ROW_ID, values: store.getState() }),
      ]);
    },
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform } from './ports';
import { Problem } from './problem';

interface Listed {
  id: string;
  order: number;
}

/** A short table that is held whole in memory. A change shows at once, and its promise says when it is stored. */
export interface StoredList<Entry extends Listed> {
  store: StoreApi<readonly Entry[]>;
  find(id: string): Entry | undefined;
  /** After every entry so far, even if the clock was set back. */
  nextOrder(): number;
  load(): Promise<void>;
  put(entry: Entry): Promise<void>;
  /** Does nothing once the entry is gone, so that late work cannot bring back what was discarded or wiped. */
  update(id: string, change: (entry: Entry) => Partial<Entry>): Promise<void>;
  remove(ids: string[]): Promise<void>;
  clear(): Promise<void>;
}

export function storedList<Entry extends Listed>(
  table: 'outbox' | 'captures',
  { storage, tabs, clock }: Platform,
): StoredList<Entry> {
  const store = createStore<readonly Entry[]>(() => []);
  /** Changes that storage does not have yet, or refused; null removes. */
  const unsaved = new Map<string, Entry | null>();
  const find = (id: string): Entry | undefined => store.getState().find((entry) => entry.id === id);

  function show(entries: readonly Entry[]): void {
    const kept = entries.filter((entry) => !unsaved.has(entry.id));
    const changed = [...unsaved.values()].filter((entry) => entry !== null);
    store.setState(
      [...kept, ...changed].sort((a, b) => a.order - b.order),
      true,
    );
  }

  async function save(changes: [string, Entry | null][]): Promise<void> {
    if (changes.length === 0) return;
    for (const [id, entry] of changes) unsaved.set(id, entry);
    show(store.getState());
    await storage
      .write({
        remove: changes.flatMap(([key, entry]) => (entry ? [] : [{ table, key }])),
        put: changes.flatMap(([key, entry]) => (entry ? [{ table, key, json: JSON.stringify(entry) }] : [])),
      })
      .catch((cause) => Promise.reject(new Problem('DEVICE_FULL', cause)));
    for (const [id, entry] of changes) if (unsaved.get(id) === entry) unsaved.delete(id);
    tabs.tell({ changed: table });
  }

  return {
    store,
    find,
    nextOrder: () => Math.max(clock.now(), (store.getState().at(-1)?.order ?? 0) + 1),
    async load() {
      const records = await storage.list(table);
      const shown = new Map(store.getState().map((entry) => [JSON.stringify(entry), entry]));
      show(records.map(({ json }) => shown.get(json) ?? JSON.parse(json)));
    },
    put: (entry) => save([[entry.id, entry]]),
    async update(id, change) {
      const entry = find(id);
      if (entry) await save([[id, { ...entry, ...change(entry) }]]);
    },
    remove: (ids) => save(ids.map((id) => [id, null])),
    async clear() {
      unsaved.clear();
      show([]);
      await storage.write({ clear: [table] });
    },
  };
}

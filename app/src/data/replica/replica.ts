import { addDays } from '@otayori/core/dates';
import type { Changes } from '@otayori/core/wire/rows';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Platform, StoredRecord, Table } from '../ports';
import { leaveForLater } from '../problem';
import { CURRENT_DAYS } from './rows';
import { ShownRows } from './shown-rows';
import {
  isReadable,
  type Position,
  parsed,
  positionAfter,
  readCurrentRows,
  readPosition,
  rowsOf,
  storePage,
  WIPE_REPLICA,
} from './stored-replica';

export interface ReplicaState {
  position: Position | undefined;
  /** How much of storage is in memory. */
  loaded: 'current' | 'rows' | 'texts';
}

export interface PulledPage {
  from: string | undefined;
  page: Changes;
}

/** Small enough for a slow phone to parse within a frame or two. */
const SLICE = { notices: 120, items: 250, texts: 100 };

/** The family's rows as the server last gave them. Only pulls write here, so no late answer can undo a newer row. */
export class Replica {
  readonly store: StoreApi<ReplicaState> = createStore<ReplicaState>(() => ({
    position: undefined,
    loaded: 'current',
  }));
  readonly rows: ShownRows;
  private readonly platform: Platform;
  private readonly since: string;
  /** Rises when memory starts over; work that began before then is dropped. */
  private generation = 0;
  private wantsAll = false;

  constructor(platform: Platform) {
    this.platform = platform;
    this.since = addDays(new Date(platform.clock.now()).toISOString().slice(0, 10), -CURRENT_DAYS - 1);
    this.rows = new ShownRows(this.since);
  }

  private get position(): Position | undefined {
    return this.store.getState().position;
  }

  async load(): Promise<void> {
    const { storage } = this.platform;
    const generation = ++this.generation;
    // The position is asked for first: rows that are newer than it are only pulled again.
    const [stored, rows] = await Promise.all([readPosition(storage), readCurrentRows(storage, this.since)]);
    const position = isReadable(stored) ? stored : undefined;
    if (stored && !position) await storage.write(WIPE_REPLICA);
    if (generation !== this.generation) return;
    this.rows.take({ reset: true, ...(position && rows) });
    this.store.setState({ position, loaded: position ? 'current' : 'texts' });
    if (this.wantsAll) void this.loadRest();
  }

  /** Older rows, then the full texts, a slice at a time. */
  async loadRest(): Promise<void> {
    this.wantsAll = true;
    const generation = this.generation;
    const { rows } = this;
    const each = async (table: keyof typeof SLICE & Table, take: (slice: StoredRecord[]) => void): Promise<void> => {
      for (let after: string | undefined = ''; after !== undefined && generation === this.generation; ) {
        const slice: StoredRecord[] = await this.platform.storage.list(table, { after, limit: SLICE[table] });
        if (generation === this.generation) take(slice);
        after = slice.at(-1)?.key;
        await this.platform.giveWay();
      }
    };
    if (this.store.getState().loaded === 'texts') return;
    await each('notices', (slice) =>
      rows.take({ notices: parsed(slice.filter(({ key }) => !rows.has('notices', key))) }),
    );
    await each('items', (slice) => rows.take({ items: parsed(slice.filter(({ key }) => !rows.has('items', key))) }));
    if (generation === this.generation) this.store.setState({ loaded: 'rows' });
    await each('texts', (slice) => this.takeTexts(slice));
    if (generation === this.generation) this.store.setState({ loaded: 'texts' });
  }

  /** For a notice that is opened before its turn in `loadRest`. */
  async loadText(noticeId: string): Promise<void> {
    const generation = this.generation;
    const records = await this.platform.storage.get('texts', [noticeId]);
    if (generation === this.generation) this.takeTexts(records);
  }

  /** Asks for pages until there are no more. Each is on its way while the one before it is stored. */
  async pull(fetchPage: (cursor: string | undefined) => Promise<Changes>): Promise<void> {
    const { storage, tabs } = this.platform;
    let ahead: Promise<Changes> | undefined;
    for (let more = true; more; ) {
      const { position: last, generation } = this;
      const page = await (ahead ?? fetchPage(last?.cursor));
      if (ahead) await this.platform.giveWay();
      ahead = undefined;
      const overtaken = (): boolean => generation !== this.generation || last !== this.position;
      if (overtaken()) continue;
      if (page.cursor === last?.cursor && !page.reset) return;
      const pulled = { from: last?.cursor, page };
      const next = page.more ? fetchPage(page.cursor) : undefined;
      next?.catch(leaveForLater);
      if (await storePage(storage, last, page, this.since)) {
        tabs.tell({ pulled });
        if (!overtaken()) {
          this.take(page);
          ahead = next;
        }
        more = page.more;
      } else {
        await this.follow(pulled);
      }
    }
  }

  /** Catches up with storage after another tab, or a background pull, has stored something. */
  async follow(pulled?: PulledPage): Promise<void> {
    const stored = JSON.stringify(await readPosition(this.platform.storage));
    if (stored === JSON.stringify(this.position)) return;
    const page = pulled?.from === this.position?.cursor ? pulled?.page : undefined;
    if (page && stored === JSON.stringify(positionAfter(this.position, page))) this.take(page);
    else await this.load();
  }

  async wipe(): Promise<void> {
    this.generation++;
    this.rows.take({ reset: true });
    this.store.setState({ position: undefined, loaded: 'texts' });
    await this.platform.storage.write(WIPE_REPLICA);
  }

  private take(page: Changes): void {
    if (page.reset) this.generation++;
    const texts = page.notices.map(({ id, fullText }): [string, string] => [id, fullText]);
    this.rows.take({ ...rowsOf(page), texts, gone: page.gone, reset: page.reset });
    this.store.setState({ position: positionAfter(this.position, page), ...(page.reset && { loaded: 'texts' }) });
  }

  private takeTexts(records: StoredRecord[]): void {
    this.rows.take({ texts: records.map(({ key, json }) => [key, JSON.parse(json)]) });
  }
}

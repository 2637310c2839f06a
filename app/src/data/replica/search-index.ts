import { type Snippet, snippetOf } from '@otayori/core/search/matches';
import type { Query } from '@otayori/core/search/query';
import { type SearchableNotice, searchable, searchNotices } from '@otayori/core/search/rank';
import type { ActionItem } from '@otayori/core/wire/rows';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { coalesced, nextTask } from '../pacing';
import type { Replica } from './replica';
import type { NoticeRow } from './rows';

export type IndexedNotice = NoticeRow & SearchableNotice;
export type SearchResult = { notice: IndexedNotice; hits: number };

interface Entry {
  row: NoticeRow;
  text: string | undefined;
  items: ActionItem[];
  indexed: IndexedNotice;
}

const SLICE_MS = 8;

/** Every notice's folded text, made ahead in slices so that a keystroke has only to scan it. */
export class SearchIndex {
  /** The notices to scan; null until all the stored text has been folded. */
  readonly store: StoreApi<IndexedNotice[] | null> = createStore<IndexedNotice[] | null>(() => null);
  private entries = new Map<string, Entry>();
  private readonly replica: Replica;

  constructor(replica: Replica) {
    this.replica = replica;
  }

  search(query: Query): SearchResult[] {
    return searchNotices(this.store.getState() ?? [], query);
  }

  snippetOf(notice: NoticeRow, query: Query): Snippet {
    const [title = '', ...others] = this.textsOf(notice);
    return snippetOf([...others, title], query);
  }

  readonly update = coalesced(async () => {
    await nextTask();
    const { rows, store } = this.replica;
    if (store.getState().loaded !== 'texts') return;
    const entries = new Map<string, Entry>();
    let sliceEnd = Date.now() + SLICE_MS;
    for (const row of rows.views.notices()) {
      entries.set(row.id, this.entryOf(row));
      if (Date.now() < sliceEnd) continue;
      await nextTask();
      sliceEnd = Date.now() + SLICE_MS;
    }
    this.entries = entries;
    this.store.setState(
      Array.from(entries.values(), (entry) => entry.indexed),
      true,
    );
  });

  private entryOf(row: NoticeRow): Entry {
    const { rows } = this.replica;
    const [text, items, last] = [rows.textOf(row.id), rows.views.itemsOf(row.id), this.entries.get(row.id)];
    if (last?.row === row && last.text === text && last.items === items) return last;
    const indexed = { ...row, folded: searchable(this.textsOf(row)), date: row.noticeDate ?? row.capturedOn };
    return { row, text, items, indexed };
  }

  private textsOf({ id, title }: NoticeRow): string[] {
    const { rows } = this.replica;
    return [title, rows.textOf(id) ?? '', ...rows.views.itemsOf(id).map((item) => item.title)];
  }
}

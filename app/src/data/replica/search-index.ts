import { type Snippet, snippetOf } from '@otayori/core/search/matches';
import type { Query } from '@otayori/core/search/query';
import { type SearchableNotice, searchable, searchNotices } from '@otayori/core/search/rank';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { coalesced } from '../pacing';
import type { Replica } from './replica';
import type { NoticeRow } from './rows';
import type { RowChange } from './views';

export type IndexedNotice = NoticeRow & SearchableNotice;
export type SearchResult = { notice: IndexedNotice; hits: number };

const SLICE_MS = 8;

function noticeChangedBy(change: RowChange): string | null | undefined {
  if (change.table === 'notices') return change.id;
  if (change.table !== 'items') return null;
  const { before, after } = change;
  return before?.title === after?.title && before?.deletedAt === after?.deletedAt ? null : (after ?? before)?.noticeId;
}

/** Every notice's folded text, made ahead in slices so that a keystroke has only to scan it. */
export class SearchIndex {
  /** Rises with each change of the index; 0 until all the stored text has been folded. */
  readonly store: StoreApi<number> = createStore(() => 0);
  private readonly indexed = new Map<string, IndexedNotice>();
  private readonly stale = new Set<string>();
  private readonly replica: Replica;
  private readonly giveWay: () => Promise<void>;

  constructor(replica: Replica, giveWay: () => Promise<void>) {
    this.giveWay = giveWay;
    this.replica = replica;
    replica.rows.subscribe((changes) => {
      for (const noticeId of changes.map(noticeChangedBy)) if (noticeId) this.stale.add(noticeId);
    });
  }

  search(query: Query): SearchResult[] {
    return searchNotices(this.indexed.values(), query);
  }

  snippetOf(notice: NoticeRow, query: Query): Snippet {
    const [title = '', ...others] = this.textsOf(notice);
    return snippetOf([...others, title], query);
  }

  /** Folds the notices that have changed since. */
  readonly update = coalesced(async () => {
    const hasTexts = (): boolean => this.replica.store.getState().loaded === 'texts';
    if (!hasTexts() || (this.stale.size === 0 && this.store.getState() > 0)) return;
    let sliceEnd = 0;
    for (const id of this.stale) {
      if (performance.now() >= sliceEnd) {
        await this.giveWay();
        if (!hasTexts()) return;
        sliceEnd = performance.now() + SLICE_MS;
      }
      this.stale.delete(id);
      this.fold(id);
    }
    this.store.setState((version) => version + 1, true);
  });

  private fold(id: string): void {
    const row = this.replica.rows.get('notices', id);
    if (!row || row.deletedAt) this.indexed.delete(id);
    else
      this.indexed.set(id, { ...row, folded: searchable(this.textsOf(row)), date: row.noticeDate ?? row.capturedOn });
  }

  private textsOf({ id, title }: NoticeRow): string[] {
    const { rows } = this.replica;
    return [title, rows.textOf(id) ?? '', ...rows.views.itemsOf(id).map((item) => item.title)];
  }
}

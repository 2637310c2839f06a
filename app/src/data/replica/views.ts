import type { ActionItem, Child, Tag } from '@otayori/core/wire/rows';
import { itemUntil, type NoticeRow, type Rows, type RowTable } from './rows';

export type RowChange = {
  [Name in RowTable]: { table: Name; id: string; before: Rows[Name] | undefined; after: Rows[Name] | undefined };
}[RowTable];

export interface ItemsWithNotices {
  items: ActionItem[];
  notices: ReadonlyMap<string, NoticeRow>;
}

interface Lists {
  agenda: ItemsWithNotices;
  allItems: ItemsWithNotices;
  notices: NoticeRow[];
  unreviewed: NoticeRow[];
  trashed: NoticeRow[];
  tags: Tag[];
  children: Child[];
}

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
const oldestFirst = (a: NoticeRow | Child, b: NoticeRow | Child): number =>
  compare(a.createdAt, b.createdAt) || compare(a.id, b.id);
const isLive = (row: { deletedAt: string | null } | undefined): boolean => row?.deletedAt === null;
const awaitsReview = (notice: NoticeRow | undefined): boolean => isLive(notice) && notice?.status !== 'confirmed';

/** The lists that screens show. Each is made when asked for, and keeps its identity until one of its rows changes. */
export class Views {
  private readonly tables: { [Name in RowTable]: ReadonlyMap<string, Rows[Name]> };
  private readonly currentSince: string;
  private readonly lists: Partial<Lists> = {};
  private readonly currentItems = new Map<string, ActionItem>();
  private readonly itemsByNotice = new Map<string, { byId: Map<string, ActionItem>; list?: ActionItem[] }>();
  private liveNotices = 0;

  constructor(tables: Views['tables'], currentSince: string) {
    this.tables = tables;
    this.currentSince = currentSince;
  }

  agenda(): ItemsWithNotices {
    this.lists.agenda ??= this.withNotices(this.currentItems);
    return this.lists.agenda;
  }

  allItems(): ItemsWithNotices {
    this.lists.allItems ??= this.withNotices(this.tables.items);
    return this.lists.allItems;
  }

  hasNotices(): boolean {
    return this.liveNotices > 0;
  }

  notices(): NoticeRow[] {
    this.lists.notices ??= [...this.tables.notices.values()].filter(isLive).sort((a, b) => oldestFirst(b, a));
    return this.lists.notices;
  }

  unreviewed(): NoticeRow[] {
    this.lists.unreviewed ??= [...this.tables.notices.values()].filter(awaitsReview).sort(oldestFirst);
    return this.lists.unreviewed;
  }

  trashed(): NoticeRow[] {
    this.lists.trashed ??= [...this.tables.notices.values()]
      .filter((notice) => !isLive(notice))
      .sort((a, b) => compare(b.deletedAt ?? '', a.deletedAt ?? ''));
    return this.lists.trashed;
  }

  tags(): Tag[] {
    this.lists.tags ??= [...this.tables.tags.values()].filter(isLive).sort((a, b) => a.name.localeCompare(b.name));
    return this.lists.tags;
  }

  children(): Child[] {
    this.lists.children ??= [...this.tables.children.values()].filter(isLive).sort(oldestFirst);
    return this.lists.children;
  }

  itemsOf(noticeId: string): ActionItem[] {
    const items = this.entryOf(noticeId);
    items.list ??= [...items.byId.values()].sort((a, b) => a.position - b.position || compare(a.id, b.id));
    return items.list;
  }

  note(change: RowChange): void {
    if (change.table === 'items') this.noteItem(change.id, change.before, change.after);
    else if (change.table === 'notices') this.noteNotice(change.id, change.before, change.after);
    else this.lists[change.table] = undefined;
  }

  private noteItem(id: string, before: ActionItem | undefined, after: ActionItem | undefined): void {
    this.lists.allItems = undefined;
    if (this.currentItems.delete(id)) this.lists.agenda = undefined;
    if (after && (itemUntil(after) ?? '') >= this.currentSince) {
      this.currentItems.set(id, after);
      this.lists.agenda = undefined;
    }
    const noticeId = (after ?? before)?.noticeId;
    if (!noticeId) return;
    const items = this.entryOf(noticeId);
    items.list = undefined;
    if (after && isLive(after)) items.byId.set(id, after);
    else items.byId.delete(id);
  }

  private noteNotice(id: string, before: NoticeRow | undefined, after: NoticeRow | undefined): void {
    this.liveNotices += Number(isLive(after)) - Number(isLive(before));
    this.lists.allItems = undefined;
    this.lists.notices = undefined;
    if (before?.deletedAt || after?.deletedAt) this.lists.trashed = undefined;
    if (awaitsReview(before) || awaitsReview(after)) this.lists.unreviewed = undefined;
    const itemIds = [...(this.itemsByNotice.get(id)?.byId.keys() ?? [])];
    if (itemIds.some((itemId) => this.currentItems.has(itemId))) this.lists.agenda = undefined;
  }

  private entryOf(noticeId: string): { byId: Map<string, ActionItem>; list?: ActionItem[] } {
    const entry = this.itemsByNotice.get(noticeId) ?? { byId: new Map() };
    this.itemsByNotice.set(noticeId, entry);
    return entry;
  }

  private withNotices(candidates: ReadonlyMap<string, ActionItem>): ItemsWithNotices {
    const items: ActionItem[] = [];
    const notices = new Map<string, NoticeRow>();
    for (const item of candidates.values()) {
      const notice = item.noticeId === null ? undefined : this.tables.notices.get(item.noticeId);
      if (!isLive(item) || (item.noticeId !== null && !isLive(notice))) continue;
      items.push(item);
      if (notice) notices.set(notice.id, notice);
    }
    return { items, notices };
  }
}

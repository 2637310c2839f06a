import { createdItem, type Editor, patchedItem, patchedNotice } from '@otayori/core/apply';
import type { UserPatch } from '@otayori/core/wire/account';
import type { ChildPatch, ItemPatch, NewChild, NewItem, NewTag, NoticePatch, TagPatch } from '@otayori/core/wire/edits';
import type { ActionItem, Child, Tag } from '@otayori/core/wire/rows';
import type { NoticeRow } from '../replica/rows';
import type { Overlay } from '../replica/shown-rows';

// These are stored in the outbox, and a later version of the app must still be able to send them.
type ItemChange = { table: 'items'; id: string } & (
  | { action: 'create'; fields: NewItem }
  | { action: 'patch'; fields: ItemPatch }
  | { action: 'delete' | 'restore' }
);
type NoticeChange = { table: 'notices'; id: string } & (
  | { action: 'patch'; fields: NoticePatch }
  | { action: 'delete' | 'restore' | 'erase' | 'confirm' | 'seen' }
);
type TagChange = { table: 'tags'; id: string } & (
  | { action: 'create'; fields: NewTag }
  | { action: 'patch'; fields: TagPatch }
  | { action: 'delete' }
);
type ChildChange = { table: 'children'; id: string } & (
  | { action: 'create'; fields: NewChild }
  | { action: 'patch'; fields: ChildPatch }
  | { action: 'delete' }
);
type UserChange = { table: 'me'; action: 'patch'; fields: UserPatch };

export type RowEdit = ItemChange | NoticeChange | TagChange | ChildChange;
export type Change = RowEdit | UserChange;

export interface Author extends Editor {
  familyId: string;
}

export function requestOf(change: Change): { method: string; path: string; fields?: object } {
  if (change.table === 'me') return { method: 'PATCH', path: '/me', fields: change.fields };
  const row = `/${change.table}/${change.id}`;
  if (change.action === 'create') return { method: 'POST', path: `/${change.table}`, fields: change.fields };
  if (change.action === 'patch') return { method: 'PATCH', path: row, fields: change.fields };
  if (change.action === 'delete') return { method: 'DELETE', path: row };
  return { method: 'POST', path: `${row}/${change.action}` };
}

function itemAfter(change: ItemChange, item: ActionItem | undefined, author: Author): ActionItem | undefined {
  if (change.action === 'create') return item ?? createdItem(change.fields, author.familyId, author);
  return item && change.action === 'patch' ? patchedItem(item, change.fields, author) : item;
}

function noticeAfter(change: NoticeChange, notice: NoticeRow, { userId }: Author): NoticeRow {
  if (change.action === 'patch') return patchedNotice(notice, change.fields);
  const seenBy = notice.seenBy.includes(userId) ? notice.seenBy : [...notice.seenBy, userId];
  const confirms = change.action === 'confirm' && notice.status === 'ready';
  return { ...notice, seenBy, status: confirms ? 'confirmed' : notice.status };
}

function tagAfter(change: TagChange, tag: Tag | undefined, { familyId }: Author): Tag | undefined {
  if (change.action === 'create') return tag ?? { ...change.fields, familyId, mergedInto: null, deletedAt: null };
  return tag && change.action === 'patch' ? { ...tag, ...change.fields } : tag;
}

function childAfter(change: ChildChange, child: Child | undefined, { familyId, at }: Author): Child | undefined {
  if (change.action === 'create') return child ?? { ...change.fields, familyId, createdAt: at, deletedAt: null };
  return child && change.action === 'patch' ? { ...child, ...change.fields } : child;
}

/** What the server is expected to make of the row. As there, deletion beats edits. */
export function overlayOf(change: RowEdit, author: Author): Overlay {
  return {
    table: change.table,
    id: change.id,
    apply(row) {
      if (change.action === 'restore') return row && { ...row, deletedAt: null };
      if (change.action === 'erase') return row?.deletedAt ? undefined : row;
      if (row?.deletedAt) return row;
      if (change.action === 'delete') return row && { ...row, deletedAt: author.at };
      if (change.table === 'items') return itemAfter(change, row as ActionItem | undefined, author);
      if (change.table === 'tags') return tagAfter(change, row as Tag | undefined, author);
      if (change.table === 'children') return childAfter(change, row as Child | undefined, author);
      return row && noticeAfter(change, row as NoticeRow, author);
    },
  };
}

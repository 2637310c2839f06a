import { tagKey } from '@otayori/core/family/tag-key';
import type { UserPatch } from '@otayori/core/wire/account';
import type { ChildPatch, ItemPatch, NewChild, NewItem, NewTag, NoticePatch, TagPatch } from '@otayori/core/wire/edits';
import { newId } from '../ids';
import type { ShownRows } from '../replica/shown-rows';
import type { Author, Change } from './change';
import type { Outbox } from './outbox';

/** All that a member can change without a connection. Each shows at once; additions give the new row's id. */
export interface Edits {
  addItem(fields: Omit<NewItem, 'id'>): string;
  patchItem(id: string, fields: ItemPatch): void;
  deleteItem(id: string): void;
  restoreItem(id: string): void;
  patchNotice(id: string, fields: NoticePatch): void;
  confirmNotice(id: string): void;
  markSeen(id: string): void;
  deleteNotice(id: string): void;
  restoreNotice(id: string): void;
  /** For ever, and only from the trash. */
  eraseNotice(id: string): void;
  /** Gives the existing tag where the name is taken. */
  addTag(fields: Omit<NewTag, 'id'>): string;
  patchTag(id: string, fields: TagPatch): void;
  deleteTag(id: string): void;
  addChild(fields: Omit<NewChild, 'id'>): string;
  patchChild(id: string, fields: ChildPatch): void;
  deleteChild(id: string): void;
  patchUser(fields: UserPatch): void;
}

export function createEdits(outbox: Outbox, rows: ShownRows, authorNow: () => Author): Edits {
  function subjectOf(change: Change): string {
    if (change.table === 'me') return '';
    const row = change.action === 'create' ? change.fields : rows.get(change.table, change.id);
    return row === undefined ? '' : 'title' in row ? row.title : row.name;
  }

  function make(change: Change): void {
    // Through JSON, as it will be stored and sent: a field that is `undefined` must not blank the row's own.
    const stored: Change = JSON.parse(JSON.stringify(change));
    if (stored.action === 'patch' && Object.keys(stored.fields).length === 0) return;
    outbox.add({ change: stored, author: authorNow(), subject: subjectOf(stored) });
  }

  function withNewId(changeOf: (id: string) => Change): string {
    const id = newId();
    make(changeOf(id));
    return id;
  }

  return {
    addItem: (fields) => withNewId((id) => ({ table: 'items', id, action: 'create', fields: { ...fields, id } })),
    patchItem: (id, fields) => make({ table: 'items', id, action: 'patch', fields }),
    deleteItem: (id) => make({ table: 'items', id, action: 'delete' }),
    restoreItem: (id) => make({ table: 'items', id, action: 'restore' }),
    patchNotice: (id, fields) => make({ table: 'notices', id, action: 'patch', fields }),
    confirmNotice: (id) => make({ table: 'notices', id, action: 'confirm' }),
    markSeen(id) {
      const notice = rows.get('notices', id);
      if (notice && !notice.deletedAt && !notice.seenBy.includes(authorNow().userId))
        make({ table: 'notices', id, action: 'seen' });
    },
    deleteNotice: (id) => make({ table: 'notices', id, action: 'delete' }),
    restoreNotice: (id) => make({ table: 'notices', id, action: 'restore' }),
    eraseNotice: (id) => make({ table: 'notices', id, action: 'erase' }),
    addTag: (fields) =>
      rows.views.tags().find((tag) => tagKey(tag.name) === tagKey(fields.name))?.id ??
      withNewId((id) => ({ table: 'tags', id, action: 'create', fields: { ...fields, id } })),
    patchTag: (id, fields) => make({ table: 'tags', id, action: 'patch', fields }),
    deleteTag: (id) => make({ table: 'tags', id, action: 'delete' }),
    addChild: (fields) => withNewId((id) => ({ table: 'children', id, action: 'create', fields: { ...fields, id } })),
    patchChild: (id, fields) => make({ table: 'children', id, action: 'patch', fields }),
    deleteChild: (id) => make({ table: 'children', id, action: 'delete' }),
    patchUser: (fields) => make({ table: 'me', action: 'patch', fields }),
  };
}

import type { ItemPatch, NewItem, NoticePatch } from './wire/edits';
import type { ActionItem, Notice } from './wire/rows';

// What an edit does to a row. The server stores the result; a device shows it until the server has answered.

export interface Editor {
  userId: string;
  at: string;
}

function switched(ids: string[], switches: Record<string, boolean> = {}): string[] {
  const added = Object.keys(switches).filter((id) => switches[id] && !ids.includes(id));
  return [...ids.filter((id) => switches[id] !== false), ...added];
}

type NoticeEdits = Pick<Notice, 'title' | 'issuer' | 'noticeDate' | 'pinned' | 'duplicateOf' | 'tagIds' | 'childIds'>;

export function patchedNotice<Row extends NoticeEdits>(notice: Row, { tags, children, ...fields }: NoticePatch): Row {
  return { ...notice, ...fields, tagIds: switched(notice.tagIds, tags), childIds: switched(notice.childIds, children) };
}

/** A time and "all day" exclude each other. Completing the patch first makes the two merge as one field. */
export function withAllDay<Patch extends Pick<ItemPatch, 'time' | 'allDay'>>(patch: Patch): Patch {
  if (patch.allDay) return { ...patch, time: null };
  return patch.time === undefined ? patch : { ...patch, allDay: patch.time === null };
}

export function patchedItem(item: ActionItem, patch: ItemPatch, editor: Editor): ActionItem {
  const { ticks = {}, ...fields } = withAllDay(patch);
  const tickKeys = switched(Object.keys(item.ticks), ticks);
  return {
    ...item,
    ...fields,
    doneBy: fields.done === undefined ? item.doneBy : fields.done ? editor.userId : null,
    ticks: Object.fromEntries(tickKeys.map((key) => [key, item.ticks[key] ?? editor.userId])),
    // Choosing a date answers whatever was in doubt.
    doubt: fields.date === undefined && fields.doubt === undefined ? item.doubt : null,
    source: 'user',
    updatedAt: editor.at,
  };
}

/** Items that a parent adds stand after those of the paper. */
const AFTER_THE_PAPER = 1_000_000;

export function createdItem({ id, noticeId = null, ...fields }: NewItem, familyId: string, editor: Editor): ActionItem {
  const blank: ActionItem = {
    id,
    noticeId,
    familyId,
    kind: fields.kind,
    title: fields.title,
    date: null,
    endDate: null,
    time: null,
    allDay: true,
    weekdays: [],
    note: null,
    amountYen: null,
    done: false,
    doneBy: null,
    ticks: {},
    childIds: null,
    assigneeId: null,
    parentId: null,
    role: null,
    audience: null,
    kept: false,
    movedFrom: null,
    doubt: null,
    place: null,
    position: AFTER_THE_PAPER,
    source: 'user',
    updatedAt: editor.at,
    deletedAt: null,
  };
  return patchedItem(blank, fields, editor);
}

import type { Routes } from '../http/routes';
import { changeAs } from '../sync/family-scope';
import { addItem, deleteItem, editItem, restoreItem } from './items';

export const itemRoutes = {
  'POST /items': (member, { body }) => changeAs(member, (change) => addItem(change, body)),
  'PATCH /items/:id': (member, { params, body }) => changeAs(member, (change) => editItem(change, params.id, body)),
  'DELETE /items/:id': (member, { params }) => changeAs(member, (change) => deleteItem(change, params.id)),
  'POST /items/:id/restore': (member, { params }) => changeAs(member, (change) => restoreItem(change, params.id)),
} satisfies Partial<Routes>;

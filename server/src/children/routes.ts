import type { Routes } from '../http/routes';
import { changeAs } from '../sync/family-scope';
import { addChild, editChild, removeChild } from './children';

export const childRoutes = {
  'POST /children': (member, { body }) => changeAs(member, (change) => addChild(change, body)),
  'PATCH /children/:id': (member, { params, body }) => changeAs(member, (change) => editChild(change, params.id, body)),
  'DELETE /children/:id': (member, { params }) => changeAs(member, (change) => removeChild(change, params.id)),
} satisfies Partial<Routes>;

import type { Routes } from '../http/routes';
import { changeAs } from '../sync/family-scope';
import { createTag, deleteTag, editTag } from './tags';

export const tagRoutes = {
  'POST /tags': (member, { body }) => changeAs(member, (change) => createTag(change, body)),
  'PATCH /tags/:id': (member, { params, body }) => changeAs(member, (change) => editTag(change, params.id, body)),
  'DELETE /tags/:id': (member, { params }) => changeAs(member, (change) => deleteTag(change, params.id)),
} satisfies Partial<Routes>;

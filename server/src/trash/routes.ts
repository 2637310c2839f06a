import { done, type Routes } from '../http/routes';
import { changeAs } from '../sync/family-scope';
import { eraseNotice, restoreNotice, trashNotice } from './trash';

export const trashRoutes = {
  'DELETE /notices/:id': (member, { params }) => changeAs(member, (change) => trashNotice(change, params.id)),
  'POST /notices/:id/restore': (member, { params }) => changeAs(member, (change) => restoreNotice(change, params.id)),
  'POST /notices/:id/erase': (member, { params }) => done(changeAs(member, (change) => eraseNotice(change, params.id))),
} satisfies Partial<Routes>;

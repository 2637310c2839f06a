import { forgetCredential } from '../devices/credential-cookie';
import type { Routes } from '../http/routes';
import { deleteAccount, editUser, me } from './accounts';

export const accountRoutes = {
  'GET /me': me,
  'PATCH /me': (caller, { body }) => editUser(caller, body),
  'DELETE /me': async (caller, { http }) => {
    await deleteAccount(caller);
    forgetCredential(http);
    return {};
  },
} satisfies Partial<Routes>;

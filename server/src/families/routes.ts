import { clientAddress } from '../http/client-address';
import { limitGuesses } from '../http/rate-limits';
import { done, type Routes } from '../http/routes';
import { changeAs } from '../sync/family-scope';
import { createFamily, editFamily, joinFamily, renewInvite } from './families';
import { leaveFamily, removeMember } from './members';

export const familyRoutes = {
  'POST /families': (caller, { body }) => createFamily(caller, body),
  'POST /families/join': (caller, { body, http }) =>
    limitGuesses(caller.services, 'joinGuess', clientAddress(http, caller.services.settings.proxies), () =>
      joinFamily(caller, body.code, body.displayName),
    ),
  'PATCH /family': (member, { body }) => changeAs(member, (change) => editFamily(change, body)),
  'POST /family/invite-code': (member) => changeAs(member, renewInvite),
  'DELETE /family/members/:id': (member, { params }) =>
    done(changeAs(member, (change) => removeMember(change, params.id))),
  'POST /family/leave': (member, { body }) =>
    done(changeAs(member, (change) => leaveFamily(change, body.deleteFamily))),
} satisfies Partial<Routes>;

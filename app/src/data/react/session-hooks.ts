import type { User } from '@otayori/core/wire/account';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { userWith } from '../outbox/overlays';
import type { ProblemCode } from '../problem';
import type { SessionState } from '../session/identity';
import { useEngine } from './DataProvider';

export interface Refusal {
  id: string;
  code: ProblemCode;
  subject: string;
}

export function useUser(): User | null {
  const { identity, outbox } = useEngine();
  const user = useStore(identity.store, (state) => state.user);
  return useStore(
    outbox.store,
    useShallow((entries) => userWith(user, entries)),
  );
}

export function useSession(): SessionState {
  const session = useStore(useEngine().identity.store);
  const user = useUser();
  return useMemo(() => ({ ...session, user }), [session, user]);
}

/** The address that invite and device links carry. */
export function usePublicUrl(): string {
  return useStore(useEngine().identity.store, (state) => state.server?.publicUrl ?? state.address);
}

export function useConnection(): { online: boolean; unsent: number } {
  const { transport, outbox, queue } = useEngine();
  const online = useStore(transport.store, (state) => state.online);
  const changes = useStore(outbox.store, () => outbox.inState('waiting').length);
  const captures = useStore(queue.list.store, () => queue.inState('queued').length);
  return { online, unsent: changes + captures };
}

export function useRefusals(): Refusal[] {
  const { outbox } = useEngine();
  const refused = useStore(
    outbox.store,
    useShallow(() => outbox.inState('refused')),
  );
  return useMemo(() => refused.map(({ id, code = 'INTERNAL', subject }) => ({ id, code, subject })), [refused]);
}

import type { User } from '@otayori/core/wire/account';
import type { Overlay } from '../replica/shown-rows';
import { overlayOf } from './change';
import type { OutboxEntry } from './outbox';

/** Gives an entry the same overlay each time, so that rows whose edits did not change are left alone. */
export function overlayMaker(): (entries: readonly OutboxEntry[]) => Overlay[] {
  let made = new Map<string, Overlay>();
  return (entries) => {
    made = new Map(
      entries.flatMap(({ id, change, author, state }): [string, Overlay][] =>
        state === 'refused' || change.table === 'me' ? [] : [[id, made.get(id) ?? overlayOf(change, author)]],
      ),
    );
    return [...made.values()];
  };
}

export function userWith(user: User | null, entries: readonly OutboxEntry[]): User | null {
  const patches = entries.flatMap(({ change, state }) =>
    change.table === 'me' && state !== 'refused' ? [change.fields] : [],
  );
  return user && patches.length > 0 ? Object.assign({}, user, ...patches) : user;
}

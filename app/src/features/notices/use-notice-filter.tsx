import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useChildren, useNotices, useTags } from '../../data/react/row-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { announce } from '../../ui/announce';
import { Chip, ChipGroup } from '../../ui/Chip';
import { t } from './strings';

interface NoticeFilter {
  /** Those that have every chosen child and tag, the pinned ones first. */
  notices: NoticeRow[];
  chips: ReactNode;
  /** Null while nothing is chosen. */
  clear: (() => void) | null;
}

export function useNoticeFilter(): NoticeFilter {
  const [all, children, tags] = [useNotices(), useChildren(), useTags()];
  const [wanted, setWanted] = useState<string[]>([]);
  const labels = useMemo(() => [...children, ...tags], [children, tags]);
  // A tag that was deleted meanwhile has no chip to turn it off with.
  const chosen = useMemo(() => wanted.filter((id) => labels.some((label) => label.id === id)), [wanted, labels]);
  const notices = useMemo(() => {
    const fitting = all.filter(({ tagIds, childIds }) =>
      chosen.every((id) => tagIds.includes(id) || childIds.includes(id)),
    );
    return [...fitting.filter(({ pinned }) => pinned), ...fitting.filter(({ pinned }) => !pinned)];
  }, [all, chosen]);
  const count = chosen.length ? notices.length : null;
  useEffect(() => {
    if (count !== null) announce(t('shown', { count }));
  }, [count]);
  const toggle = (id: string): void =>
    setWanted(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return {
    notices,
    clear: chosen.length ? () => setWanted([]) : null,
    chips: labels.length > 0 && (
      <ChipGroup scroll label={t('filters')}>
        {labels.map(({ id, name, color }) => (
          <Chip key={id} label={name} colour={color} selected={chosen.includes(id)} onPress={() => toggle(id)} />
        ))}
      </ChipGroup>
    ),
  };
}

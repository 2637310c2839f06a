import {
  memo,
  type ReactNode,
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ListProps, REVEAL_OFFSET, SCREENFUL } from './list-props';
import { nextRange, type RowRange } from './list-window';
import { SPACE } from './theme';

/** For a row that has not been drawn yet. */
const LIKELY_HEIGHT = 100;

function Row<Item>({ id, item, draw }: { id: string; item: Item; draw: (item: Item) => ReactNode }): ReactNode {
  return (
    <div className="box" data-row={id}>
      {draw(item)}
    </div>
  );
}

const KeptRow = memo(Row) as typeof Row;

/**
 * Draws only the rows near the screen, a few in each frame. They stand in the page's own flow and none is recycled, so
 * the keyboard and screen readers meet them in order.
 */
export function List<Item>(props: ListProps<Item>): ReactNode {
  const { items, keyOf, draw, screenful = SCREENFUL, reveal, header, empty, footer } = props;
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<HTMLDivElement>(null);
  const rows = useRef<HTMLDivElement>(null);
  const [heights] = useState(() => new Map<string, number>());
  const [range, setRange] = useState<RowRange>({ from: 0, to: screenful });
  const measured = (index: number): number | undefined => heights.get(keyOf(items[index] as Item));
  const heightOf = (index: number): number => measured(index) ?? LIKELY_HEIGHT;

  const measure = useEffectEvent(() => {
    // A screen that is hidden has no height, and nor have its rows.
    if (!scroller.current?.offsetHeight) return;
    for (const row of rows.current?.children ?? []) {
      const key = row.getAttribute('data-row');
      if (key !== null) heights.set(key, row.getBoundingClientRect().height);
    }
  });
  const follow = useEffectEvent(() => {
    const view = scroller.current?.getBoundingClientRect();
    if (!view?.height || !rows.current) return;
    const viewport = { top: view.top - rows.current.getBoundingClientRect().top, height: view.height };
    const next = nextRange(range, { count: items.length, heightOf }, viewport);
    if (next.from !== range.from || next.to !== range.to) startTransition(() => setRange(next));
  });
  useEffect(() => {
    const element = scroller.current;
    if (!element || !rows.current) return;
    const observer = new ResizeObserver(() => {
      measure();
      follow();
    });
    observer.observe(element);
    observer.observe(rows.current);
    element.addEventListener('scroll', () => follow(), { passive: true });
    return () => observer.disconnect();
  }, []);
  useEffect(() => {
    const frame = requestAnimationFrame(() => follow());
    return () => cancelAnimationFrame(frame);
  });

  const revealed = useRef<string>(undefined);
  useLayoutEffect(() => {
    const row = reveal && reveal.reason !== revealed.current && rows.current?.children[reveal.index];
    revealed.current = reveal?.reason;
    if (!row || !scroller.current) return;
    row.scrollIntoView();
    scroller.current.scrollTop -= REVEAL_OFFSET;
  });

  const first = screenful + (reveal?.index ?? 0);
  const [from, to] = [Math.max(first, range.from), Math.max(first, range.to)];
  let [above, below] = [0, 0];
  for (let index = first; index < Math.min(from, items.length); index++) above += heightOf(index);
  // Only as far as rows were once measured, so that no jump can land among guesses.
  for (let index = to; index < items.length && measured(index) !== undefined; index++) below += heightOf(index);
  const rowOf = (item: Item): ReactNode => <KeptRow key={keyOf(item)} id={keyOf(item)} item={item} draw={draw} />;
  return (
    <div ref={scroller} className="box scroller">
      <div className="box" style={{ flexGrow: 1, padding: `0 ${SPACE.l}px ${bottom + SPACE.xl}px` }}>
        {header}
        <div ref={rows}>
          {[
            ...items.slice(0, first).map(rowOf),
            <div key=" above" className="gap" style={{ height: above }} />,
            ...items.slice(from, to).map(rowOf),
            <div key=" below" className="gap" style={{ height: below }} />,
          ]}
        </div>
        {items.length === 0 && empty}
        {footer}
      </div>
    </div>
  );
}

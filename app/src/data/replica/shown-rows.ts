import { ROW_TABLES, type Rows, type RowTable } from './rows';
import type { RowLists } from './stored-replica';
import { type RowChange, Views } from './views';

/** An unsent edit: what it makes of a row, or of none. */
export interface Overlay {
  table: RowTable;
  id: string;
  apply(row: Rows[RowTable] | undefined): Rows[RowTable] | undefined;
}

export interface Arrivals extends Partial<RowLists> {
  reset?: boolean;
  gone?: string[];
  texts?: [noticeId: string, text: string][];
}

type Tables = { [Name in RowTable]: Map<string, Rows[Name]> };
const emptyTables = (): Tables => ({ notices: new Map(), items: new Map(), tags: new Map(), children: new Map() });

/**
 * The server's rows with the unsent edits laid over them. The maps are changed in place, and only the touched rows
 * are worked out again: copying 40,000 items for each tick would cost frames.
 */
export class ShownRows {
  readonly views: Views;
  private readonly pulled = emptyTables();
  private readonly shown = emptyTables();
  private readonly texts = new Map<string, string>();
  private overlays = new Map<string, Overlay[]>();
  private readonly listeners = new Set<(changes: RowChange[]) => void>();

  constructor(currentSince: string) {
    this.views = new Views(this.shown, currentSince);
  }

  readonly subscribe = (listener: (changes: RowChange[]) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  get<Name extends RowTable>(table: Name, id: string): Rows[Name] | undefined {
    return this.shown[table].get(id);
  }

  has(table: RowTable, id: string): boolean {
    return this.pulled[table].has(id);
  }

  textOf(noticeId: string): string | undefined {
    return this.texts.get(noticeId);
  }

  take({ reset, gone = [], texts = [], ...lists }: Arrivals): void {
    const touched: { table: RowTable; id: string }[] = [];
    if (reset) this.texts.clear();
    for (const id of gone) this.texts.delete(id);
    for (const [id, text] of texts) this.texts.set(id, text);
    for (const table of ROW_TABLES) {
      const pulled: Map<string, Rows[RowTable]> = this.pulled[table];
      for (const id of reset ? [...pulled.keys()] : gone) if (pulled.delete(id)) touched.push({ table, id });
      for (const row of lists[table] ?? []) {
        pulled.set(row.id, row);
        touched.push({ table, id: row.id });
      }
    }
    this.show(touched);
  }

  layOver(overlays: Overlay[]): void {
    const before = this.overlays;
    this.overlays = new Map();
    for (const overlay of overlays) this.overlays.set(overlay.id, [...(this.overlays.get(overlay.id) ?? []), overlay]);
    const differs = ([id, some]: [string, Overlay[]], others: Map<string, Overlay[]>): boolean =>
      some.some((overlay, index) => others.get(id)?.[index] !== overlay);
    const touched = [
      ...[...before].filter((entry) => differs(entry, this.overlays)),
      ...[...this.overlays].filter((entry) => differs(entry, before)),
    ];
    this.show([...new Map(touched).values()].flatMap((some) => some.slice(0, 1)));
  }

  private show(touched: { table: RowTable; id: string }[]): void {
    const changes: RowChange[] = [];
    for (const { table, id } of touched) {
      const shown: Map<string, Rows[RowTable]> = this.shown[table];
      const before = shown.get(id);
      let after = this.pulled[table].get(id);
      for (const overlay of this.overlays.get(id) ?? []) after = overlay.apply(after);
      if (after === before) continue;
      if (after) shown.set(id, after);
      else shown.delete(id);
      changes.push({ table, id, before, after } as RowChange);
    }
    for (const change of changes) this.views.note(change);
    for (const listener of this.listeners) listener(changes);
  }
}

import type { ItemKind } from '@otayori/core/wire/reading';
import type { Day } from '../days';
import { bestOf } from '../evidence';
import type { Anchor } from './anchor';
import type { Inputs } from './inputs';
import { chanceOf, KINDS } from './names';
import type { Linking, Tagging } from './network';

/** What the network thinks of some words as an item on some day. */
export interface Opinion {
  /** The chance that the words name an item of this kind. */
  chance: number;
  /** The chance that it is a routine entry, a rain date or a thing for those who need it. */
  optional: number;
  /** The chance that this is its day, and that this is one of its days. */
  dayChance: number;
  alsoChance: number;
  /** The chance that the day has any item of this kind. */
  dayHolds: number;
  /** The likeliest other day. */
  rival: Day | null;
}

const LEAST = { dayChance: 0.12, alsoChance: 0.4, rival: 0.03 };

/** Reads the network's tables. `name` is a row of the linking, and `day` an index of the inputs' `dates`. */
export class Opinions {
  private readonly tagging: Tagging;
  private readonly linking: Linking;
  private readonly anchors: Anchor[];
  private readonly anchorsByDay: number[][];

  constructor(tagging: Tagging, linking: Linking, anchors: Anchor[], { dates, anchors: [, , days = []] }: Inputs) {
    this.tagging = tagging;
    this.linking = linking;
    this.anchors = anchors;
    this.anchorsByDay = dates.map(() => []);
    for (const [at, day] of days.entries()) this.anchorsByDay[day]?.push(at);
  }

  likelyDays(name: number): number[] {
    const [days = [], alsoDays = []] = [this.linking.days[name], this.linking.alsoDays[name]];
    return [...days.keys()].filter(
      (day) => (days[day] ?? 0) > LEAST.dayChance || (alsoDays[day] ?? 0) > LEAST.alsoChance,
    );
  }

  /** The anchor that speaks most for a name's being on a day. */
  anchorFor(name: number, day: number): Anchor {
    const best = bestOf(this.anchorsByDay[day] ?? [], (at) => Math.exp(this.linking.weights[name]?.[at] ?? 0));
    return this.anchors[best ?? 0] as Anchor;
  }

  /** The chance that an anchor dates an item of a kind. */
  holds(anchor: number, kind: ItemKind): number {
    return this.linking.holds[anchor]?.[KINDS.indexOf(kind)] ?? 0;
  }

  of(kind: ItemKind, tokens: number[], name: number, day: number): Opinion {
    const days = this.linking.days[name] ?? [];
    const rival = bestOf([...days.keys()], (other) => (other && other !== day ? (days[other] ?? 0) - LEAST.rival : 0));
    return {
      chance: chanceOf(this.tagging.tags, kind, tokens),
      optional: this.tagging.optional[tokens.at(-1) ?? 0]?.[0] ?? 0,
      dayChance: days[day] ?? 0,
      alsoChance: this.linking.alsoDays[name]?.[day] ?? 0,
      dayHolds: day > 0 ? Math.max(0, ...(this.anchorsByDay[day] ?? []).map((at) => this.holds(at, kind))) : 0,
      rival: rival ? this.anchorFor(name, rival).day : null,
    };
  }
}

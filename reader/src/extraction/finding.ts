import type { CalendarDate } from '@otayori/core/dates';
import type { DoubtReason, ItemKind, ItemRole } from '@otayori/core/wire/reading';
import type { TimeMention } from '../language/times';
import type { Day } from './days';
import type { Outline } from './outline/outline';
import type { Statement } from './outline/statement';
import type { Span } from './span';

/** An item while it is still being put together. */
export interface Finding {
  kind: ItemKind;
  name: Span;
  /** What a bare name is about: 遠足 for 参加票. */
  subject?: Span;
  day: Day | null;
  /** The statement that gave it. */
  statement: Statement;
  /** Every hour that the notice gives for it. */
  times: TimeMention[];
  notes: Span[];
  amountYen?: number;
  parent?: Finding;
  role?: ItemRole;
  /** The name comes from a heading or the title, not from the words at the date. */
  borrowedName?: boolean;
  /** A sentence names it in passing, so a list may name the same event otherwise. */
  isMention?: boolean;
  /** What 対象 says beside it. */
  audience?: string;
  doubt?: DoubtReason;
  /** The tagger is sure of it, however odd its name. */
  isVouchedFor?: boolean;
  /** Where its date is a guess, the next likeliest. */
  otherDates?: CalendarDate[];
}

/** What every rule may know of the notice as a whole. */
export interface Notice extends Outline {
  /** What the title says that the notice is about; null for a newsletter or a schedule. */
  subject: Span | null;
  isPeriodical: boolean;
}

/** The part of a finding that says what it is called. */
export type EventNaming = Pick<Finding, 'name' | 'subject' | 'borrowedName' | 'isMention' | 'doubt'>;

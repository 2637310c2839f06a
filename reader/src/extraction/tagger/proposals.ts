import type { ItemKind } from '@otayori/core/wire/reading';
import type { Day } from '../days';
import { deadlineNamed, LIKELY_PAPER, paperIn } from '../deadlines/paper-names';
import type { Draft } from '../draft';
import type { Finding } from '../finding';
import { eventTopicOf } from '../naming';
import type { Statement } from '../outline/statement';
import { NO_SPAN, type Span, slice } from '../span';
import type { Anchor } from './anchor';
import { anchorsOf } from './anchors';
import { eveIn, isNoName, kindOf } from './corrections';
import { inputsOf } from './inputs';
import { namesIn, type TaggedName, tokensIn } from './names';
import type { Linking, Network, Run, Tagging } from './network';
import { type Opinion, Opinions } from './opinion';
import type { Token, Tokens } from './tokens';

/** An item that the network or the rules put forward, with the network's opinion of it. */
export interface Proposal extends Opinion {
  kind: ItemKind;
  name: Span;
  tokens: number[];
  statement: Statement;
  day: Day | null;
  /** The statement that gives the day. */
  datedBy: Statement;
  /** Where the rules put it forward. */
  finding?: Finding;
  /** Only its day was found. Its name is that of its heading or of the notice. */
  isBorrowed?: boolean;
}

const LEAST = { holds: 0.4, named: 0.25 };

/** The things of one sentence or list, with no date between them, are needed on one day. So they share their votes. */
function withListsAgreed(linking: Linking, names: TaggedName[], tokens: Tokens, anchors: Anchor[]): Linking {
  const dated = anchors.filter(({ kind }) => kind === 'written' || kind === 'loose');
  const lists = names.map(({ kind, run: [first] }) => {
    const { order, label, isSentence, row, section } = tokens.statementOf(first);
    const start =
      isSentence || row
        ? order
        : section.statements.findLast((each) => each.order < order && (each.label !== label || each.isSentence))?.order;
    const key = [
      isSentence || Boolean(row),
      start,
      section.statements[0]?.order,
      dated.filter(({ at }) => at < first).length,
    ];
    return kind === 'bring' && (isSentence || row || label || !tokens.list[first]?.passage.cell) ? key.join() : null;
  });
  const agreed = (rows: number[][]): number[][] =>
    rows.map((row, name) => {
      const mates = rows.filter((_, other) => lists[name] && lists[other] === lists[name]);
      return row.map((own, day) => mates.reduce((sum, mate) => sum + (mate[day] ?? 0), own) / (mates.length + 1));
    });
  return { ...linking, days: agreed(linking.days), alsoDays: agreed(linking.alsoDays) };
}

/** A written day that seems to have an event or a deadline gets one even where no name was found for it. */
function unnamedOf(
  { notice }: Draft,
  tokens: Tokens,
  anchors: Anchor[],
  opinions: Opinions,
  named: Proposal[],
): Proposal[] {
  return anchors.flatMap(({ day, at, kind: place }, anchor) =>
    (['event', 'submit'] as const).flatMap((kind): Proposal[] => {
      const holds = opinions.holds(anchor, kind);
      const takesIt = (each: Proposal): boolean =>
        each.kind === kind &&
        each.day?.date === day?.date &&
        (each.finding !== undefined || each.chance * each.dayChance > LEAST.named);
      if (place !== 'written' || holds < LEAST.holds || named.some(takesIt)) return [];
      const statement = tokens.statementOf(at);
      const name =
        kind === 'event'
          ? eventTopicOf(statement, notice)
          : deadlineNamed(paperIn(statement, LIKELY_PAPER) ?? NO_SPAN, NO_SPAN, statement, notice).name;
      if (!name?.text) return [];
      const own = tokens.of(name);
      const opinion = { ...opinions.of(kind, own, -1, -1), dayChance: holds, alsoChance: holds, dayHolds: holds };
      return [{ ...opinion, kind, name, tokens: own, statement, datedBy: statement, day, isBorrowed: true }];
    }),
  );
}

/** Runs the network over a notice, and has it weigh the rules' findings as well as its own. */
export async function proposalsOf(
  draft: Draft,
  tokens: Tokens,
  network: Network,
): Promise<{ proposals: Proposal[]; tagging: Tagging }> {
  const anchors = anchorsOf(draft, tokens);
  const inputs = inputsOf(draft, tokens, anchors);
  const { tagging, link } = await network(inputs);
  const names = namesIn(tagging.tags, tokens);
  const found = draft.findings.map(({ name, statement }) => tokens.of(name.text ? name : statement.span));
  const linking = await link([
    ...names.map(({ run }) => run),
    ...found.map((own): Run => [own[0] ?? 0, own.at(-1) ?? 0]),
  ]);
  const opinions = new Opinions(tagging, withListsAgreed(linking, names, tokens, anchors), anchors, inputs);

  const isEventDay = ({ date }: Day): boolean =>
    draft.findings.some((each) => each.kind === 'event' && each.day?.date === date);
  const tagged = names.flatMap(({ kind, run }, row) => {
    const [{ passage, start }, statement, own] = [
      tokens.list[run[0]] as Token,
      tokens.statementOf(run[1]),
      tokensIn(run),
    ];
    const name = slice(passage.span, start, tokens.list[run[1]]?.end);
    if (isNoName(kind, name, statement)) return [];
    return opinions.likelyDays(row).map((index): Proposal => {
      const { day, source, kind: place } = opinions.anchorFor(row, index);
      const datedBy = day ? tokens.statementOf(source) : statement;
      const meant = day && kind !== 'event' && isEventDay(day) && place !== 'loose' ? eveIn(statement, name, day) : day;
      return {
        ...opinions.of(kind, own, row, index),
        kind: kindOf(kind, name, statement),
        name,
        tokens: own,
        statement,
        day: meant,
        datedBy,
      };
    });
  });
  const ruled = draft.findings.map((finding, at): Proposal => {
    const [{ kind, name, statement, day }, own = []] = [finding, found[at]];
    const opinion = opinions.of(kind, own, names.length + at, inputs.dates.indexOf(day?.date ?? null));
    return { ...opinion, kind, name, tokens: own, statement, day, datedBy: statement, finding };
  });
  const named = [...tagged, ...ruled];
  return { proposals: [...named, ...unnamedOf(draft, tokens, anchors, opinions, named)], tagging };
}

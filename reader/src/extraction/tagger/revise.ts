import { LIMITS } from '@otayori/core/limits';
import { findAmounts } from '../../language/amounts';
import { RAIN } from '../../language/cues';
import { PAYMENT } from '../../language/paperwork';
import { addFees } from '../deadlines/fees';
import { type Draft, stillToCome } from '../draft';
import { addDetails, addParents, hoursOf } from '../events/details';
import type { Finding } from '../finding';
import { merge } from '../items/merge';
import { Occasions } from '../occasions';
import { candidatesOf } from './candidates';
import { judge } from './judge';
import { type Judged, listedOf } from './listing';
import { revisedHeader } from './masthead';
import { type Proposal, proposalsOf } from './proposals';
import { signsOf } from './signs';
import type { Tagger } from './tagger';
import { namingOf } from './titling';
import { Tokens } from './tokens';

/** Items are compared in pairs, so a booklet past these is left to the rules. */
const MOST = { characters: 24_000, findings: LIMITS.itemsPerNotice };
/** An item that the judge gives less than this carries a doubt. */
const SURE = 0.8;

/** A finding for what only the network found. Where the rules had the same words on another day, their notes hold. */
function findingOf({ kind, name, day, statement, datedBy, tokens }: Proposal, proposals: Proposal[]): Finding {
  const own = kind === 'bring' ? statement : datedBy;
  const misdated = proposals.find((each) => each.finding && each.kind === kind && each.tokens.at(-1) === tokens.at(-1));
  const hours = kind === 'event' ? (own.row?.statements ?? [own]).flatMap(hoursOf) : own.times;
  const amounts = kind === 'submit' && PAYMENT.test(name.text) ? findAmounts(statement.span.text) : [];
  return {
    kind,
    name,
    statement: own,
    day: day && (kind === 'event' ? day : { ...day, endDate: null }),
    times: kind === 'bring' || own.days.length > 1 ? [] : hours,
    notes: kind === 'event' ? [] : (misdated?.finding?.notes ?? []),
    amountYen: amounts.length === 1 ? amounts[0]?.yen : undefined,
    role: kind === 'event' && RAIN.test(name.text) ? 'rainDate' : undefined,
  };
}

/** One entry is one item, though the network may see two in it: 就学時健診のため午前授業. Things are ticked one by one. */
function covers(entry: Finding, part: Finding): boolean {
  const title = `${entry.subject?.text ?? ''} ${entry.name.text}`;
  return (
    entry.kind === part.kind &&
    part.kind !== 'bring' &&
    entry.day?.date === part.day?.date &&
    title.includes(part.name.text)
  );
}

function doubtOf({ best: { chance, dayChance, rival }, chance: judged }: Judged): Partial<Finding> {
  if (judged >= SURE) return { doubt: undefined, isVouchedFor: true };
  return dayChance < chance
    ? { doubt: 'guessedDate', otherDates: rival ? [rival.date] : [] }
    : { doubt: 'maybeNotAnItem' };
}

function findingsOf({ notice, calendar, findings }: Draft, judged: Judged[], proposals: Proposal[]): Finding[] {
  const listed = listedOf(judged);
  const items = listed.map((each): Finding => {
    const { name, subject } = namingOf(each, listed, judged, notice);
    // The rules' findings point at one another, so they are changed in place.
    return Object.assign(each.ruled?.finding ?? findingOf(each.best, proposals), { name, subject }, doubtOf(each));
  });
  const ruled = findings.filter((each) => items.includes(each));
  const added = items
    .filter((each) => !ruled.some((other) => other === each || covers(other, each)))
    .sort((a, b) => a.statement.order - b.statement.order);
  const merged = merge(stillToCome([...ruled, ...added], calendar));
  const occasions = new Occasions(merged, notice);
  addDetails(added, notice, occasions);
  addParents(
    merged.filter((each) => added.includes(each) || (each.parent && !merged.includes(each.parent))),
    merged,
    occasions,
  );
  addFees(merged, notice);
  return merged;
}

/** The rules' draft, with items dropped, added, renamed and moved as the tagger sees fit. */
export async function revised(draft: Draft, { network, trees }: Tagger): Promise<Draft> {
  if (draft.fullText.length > MOST.characters || draft.findings.length > MOST.findings) return draft;
  const tokens = new Tokens(draft);
  if (!tokens.list.length) return draft;
  const { proposals, tagging } = await proposalsOf(draft, tokens, network);
  const candidates = candidatesOf(proposals);
  const judged = candidates.map((each) => ({ ...each, chance: judge(signsOf(each, candidates), trees) }));
  return {
    ...draft,
    header: revisedHeader(draft.header, tokens, tagging.parts),
    findings: findingsOf(draft, judged, proposals),
  };
}

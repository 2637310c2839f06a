import { endsInEvent, isClosure, isEventName } from '../../language/events';
import { BARE_NAME } from '../../language/paperwork';
import { isEnglish } from '../../language/phrases';
import { deadlineNamed } from '../deadlines/paper-names';
import type { Finding, Notice } from '../finding';
import { isKnown } from '../items/doubt';
import { sharedWord, subjectOf } from '../naming';
import { join, NO_SPAN, type Span } from '../span';
import { type Candidate, overlap, shareDay, shareName } from './candidates';
import type { Proposal } from './proposals';

type Naming = Pick<Finding, 'name' | 'subject'>;

/** Below this the network has only found the least unlikely words. */
const SURE = 0.5;
const LIKELY_TOPIC = 0.25;
/** Above this its words stand even where no word table knows them. */
const CONVINCING = 0.7;
const LONGEST_PAIR = 26;
const LONGEST_ENGLISH_PAIR = 38;

/** Whether a topic adds something to a name, and the two still fit a row. */
function goesBefore(topic: Span, { text }: Span): boolean {
  const longest = isEnglish(text) ? LONGEST_ENGLISH_PAIR : LONGEST_PAIR;
  return topic.text.length + text.length < longest && !sharedWord(text, topic.text);
}

function eventNaming(best: Proposal, ruled: Proposal | undefined, notice: Notice): Naming {
  const { name, datedBy, chance } = best;
  const old = ruled?.finding;
  if (!old?.name.text || !ruled) return { name, subject: undefined };
  if (shareName(best, ruled)) return { name, subject: old.subject };
  // What a heading or the title calls the day comes first, and the words at the date follow: 保護者会 コース選び.
  const topics = [subjectOf(datedBy.section.heading), notice.subject];
  const isTopic = topics.some(
    (topic) => topic?.text.includes(old.name.text) || (topic && old.name.text.includes(topic.text)),
  );
  const isOwn = isKnown(best) || chance > CONVINCING;
  const needsTopic = isTopic && isOwn && (endsInEvent(old.name.text) || !isKnown(best));
  if (needsTopic && goesBefore(old.name, name)) return { name, subject: old.name };
  const isOldGood = isKnown(old) || old.borrowedName;
  const isConvincing = isKnown(best) || (isOwn && !(isTopic && datedBy.isSentence));
  return isOldGood && !isConvincing ? old : { name, subject: undefined };
}

function deadlineNaming(best: Proposal, ruled: Proposal | undefined, notice: Notice): Naming {
  const { name, subject } = deadlineNamed(best.name, NO_SPAN, best.statement, notice);
  const old = ruled?.finding;
  if (old && !subject && BARE_NAME.test(name.text) && old.name.text.includes(name.text)) return old;
  if (!old?.name.text || !ruled || overlap(best, ruled) || `${subject?.text}${name.text}`.includes(old.name.text))
    return { name, subject };
  // The goods and their form, or a form and its fee, are one errand.
  if (BARE_NAME.test(old.name.text) && !subject && !BARE_NAME.test(name.text)) return { name: old.name, subject: name };
  if (BARE_NAME.test(name.text) && !old.subject) return { name, subject: old.name };
  const separator = isEnglish(name.text) ? ', ' : '・';
  return name.text.length + old.name.text.length < LONGEST_PAIR && isKnown(old)
    ? { name: join([name, old.name], separator), subject }
    : { name, subject };
}

function wordsOf({ best, ruled }: Candidate, listed: Candidate[], notice: Notice): Naming {
  const { kind, name } = best;
  const old = ruled?.finding;
  if (old && (ruled === best || old.role === 'rainDate')) return old;
  // The rules took two things for one.
  const isSplit =
    ruled &&
    kind === 'bring' &&
    listed.some(
      (other) =>
        other.best !== best && other.best.kind === kind && overlap(other.best, ruled) && !overlap(other.best, best),
    );
  const isFuller =
    old?.name.text.includes(name.text) &&
    (kind === 'bring' ? !isKnown(best) : old.name.text.length < Math.max(LONGEST_PAIR, 2 * name.text.length));
  const isSafer = best.chance < SURE && !(kind === 'submit' && BARE_NAME.test(old?.name.text ?? ''));
  if (old?.name.text && !isSplit && (isSafer || isFuller)) return old;
  if (kind === 'bring') return { name, subject: undefined };
  return kind === 'event' ? eventNaming(best, ruled, notice) : deadlineNaming(best, ruled, notice);
}

/** What a deadline's own sentence says that it is about: 預かり保育は、11日で申込みを締め切ります. */
function topicBeside({ best }: Candidate, all: Candidate[]): Span | undefined {
  return all
    .map((other) => other.best)
    .find(
      (other) =>
        other.kind === 'submit' &&
        other.statement.line === best.statement.line &&
        other.chance > LIKELY_TOPIC &&
        shareDay(other, best) &&
        !overlap(other, best) &&
        !BARE_NAME.test(other.name.text),
    )?.name;
}

/** The heading over an event that is alone under it, and whose own words do not say what it is: 延期, first session. */
function headingOver({ best }: Candidate, name: Span, listed: Candidate[]): Span | undefined {
  const { section, row, isSentence } = best.datedBy;
  const heading = subjectOf(section.heading);
  const isAlone = !listed.some(
    ({ best: other }) => other !== best && other.kind === 'event' && other.datedBy.section === section,
  );
  const isVague = isEnglish(name.text)
    ? isSentence && !row
    : !isEventName(name.text) || /^(?:延期|順延|変更)$/.test(name.text);
  return heading && isAlone && isVague && goesBefore(heading, name) ? heading : undefined;
}

/** Chooses between the network's words for an item and the rules', or puts the two together. */
export function namingOf(candidate: Candidate, listed: Candidate[], all: Candidate[], notice: Notice): Naming {
  const { name, subject } = wordsOf(candidate, listed, notice);
  const { best, ruled } = candidate;
  if (best.kind === 'submit' && BARE_NAME.test(name.text)) {
    const unlisted = all.filter((other) => !listed.includes(other));
    return { name, subject: topicBeside(candidate, unlisted) ?? subject };
  }
  const needsHeading = best.kind === 'event' && !subject && !ruled?.finding?.role && !isClosure(name.text);
  return { name, subject: needsHeading ? headingOver(candidate, name, listed) : subject };
}

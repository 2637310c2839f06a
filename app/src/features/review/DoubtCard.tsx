import { datePatch } from '@otayori/core/agenda/item-edits';
import { whenText } from '@otayori/core/agenda/item-text';
import type { CalendarDate } from '@otayori/core/dates';
import type { ItemPatch } from '@otayori/core/wire/edits';
import type { DoubtReason } from '@otayori/core/wire/reading';
import type { ActionItem } from '@otayori/core/wire/rows';
import * as CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data/react/time-hooks';
import { common } from '../../i18n/common';
import { language } from '../../i18n/strings';
import { kindName, shortDate } from '../../i18n/wording';
import { Chip, ChipGroup } from '../../ui/Chip';
import { DateSheet } from '../../ui/DateField';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { TARGET } from '../../ui/theme';
import { ItemFacts } from '../item/ItemRow';
import { Crop } from '../pages/Crop';
import { Question } from './Question';
import { t } from './strings';
import { Things } from './Things';
import type { DoubtfulGroup, Review } from './use-review';

const ABOUT_THE_DAY: DoubtReason[] = ['weekdayMismatch', 'guessedDate', 'noDate'];

interface DoubtCardProps {
  group: DoubtfulGroup;
  review: Review;
  onOpen: (item: ActionItem) => void;
}

/** What the reader is unsure of, the line of the paper, and answers of one tap. */
export function DoubtCard({ group: { item, asRead, things }, review, onOpen }: DoubtCardProps): ReactNode {
  const today = useToday();
  const [choosing, setChoosing] = useState(false);
  if (!asRead.doubt) return null;
  const { reason, dates } = asRead.doubt;
  const removed = item.id in review.draft.removals;
  const kept = !removed && !item.doubt;
  const asksDay = ABOUT_THE_DAY.includes(reason) || dates.length > 0;
  const answer = (patch: ItemPatch): void => {
    review.setRemoved(item, false);
    review.edit(item, patch);
  };
  const choose = (date: CalendarDate | null): void => answer(datePatch(item, date));
  const when = whenText(item, language) || common('noDate');
  return (
    <Question testID="doubt" icon={CircleHelp} question={t(reason)} answered={removed || kept}>
      <Touchable
        testID="review-item"
        aria-label={[kindName(item.kind), item.title, when].join(', ')}
        onPress={() => onOpen(item)}
        style={styles.item}
      >
        <Text variant="strong" style={removed && styles.struck}>
          {item.title}
        </Text>
        <Inline>
          <Text variant="label">{whenText({ ...item, time: null, endDate: null }, language) || common('noDate')}</Text>
          <ItemFacts item={{ ...item, doubt: null }} household={review.household} />
        </Inline>
      </Touchable>
      <Crop pages={review.notice.pages} place={item.place} />
      <ChipGroup label={t('answerFor', { title: item.title })}>
        {asksDay ? (
          [...new Set([asRead.date, ...dates, item.date])].map((date) => (
            <Chip
              key={date ?? 'none'}
              label={date ? shortDate(date, today) : common('noDate')}
              selected={kept && item.date === date}
              onPress={() => choose(date)}
            />
          ))
        ) : (
          <Chip
            label={t(reason === 'maybeNotAnItem' ? 'keep' : 'right')}
            selected={kept}
            onPress={() => answer({ doubt: null })}
          />
        )}
        <Chip
          label={t(asksDay ? 'otherDay' : 'correct')}
          onPress={() => (asksDay ? setChoosing(true) : onOpen(item))}
        />
        <Chip label={t('remove')} selected={removed} onPress={() => review.setRemoved(item, !removed)} />
      </ChipGroup>
      <Things things={things} review={review} onOpen={onOpen} />
      {choosing && (
        <DateSheet
          title={item.title}
          value={item.date}
          today={today}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Question>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: TARGET, justifyContent: 'center', gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});

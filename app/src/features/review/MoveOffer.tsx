import type { Move } from '@otayori/core/agenda/moves';
import * as CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useNotice } from '../../data/react/row-hooks';
import { shortDate } from '../../i18n/wording';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { Question } from './Question';
import { t } from './strings';

interface MoveOfferProps {
  move: Move;
  answer?: boolean;
  onAnswer: (accepted: boolean) => void;
}

/** "10/12 → 10/19". Until it is answered, both days stand. */
export function MoveOffer({ move: { earlier, from, to }, answer, onAnswer }: MoveOfferProps): ReactNode {
  const source = useNotice(earlier.noticeId);
  const question = t('moved', { title: earlier.title });
  return (
    <Question testID="move" icon={CalendarClock} question={question} answered={answer !== undefined}>
      <Text variant="heading">{`${shortDate(from)} → ${shortDate(to)}`}</Text>
      {source && <Text variant="caption">{t('movedWhere', { notice: source.title })}</Text>}
      <ChipGroup radio label={question}>
        <Chip radio label={t('move')} selected={answer === true} onPress={() => onAnswer(true)} />
        <Chip radio label={t('keepBoth')} selected={answer === false} onPress={() => onAnswer(false)} />
      </ChipGroup>
    </Question>
  );
}

import { router } from 'expo-router';
import * as Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useNotice } from '../../data/react/row-hooks';
import { useUser } from '../../data/react/session-hooks';
import { shortDate } from '../../i18n/wording';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Text } from '../../ui/Text';
import { useMemberName } from '../agenda/use-tick';
import { Question } from './Question';
import { t } from './strings';

interface DuplicateOfferProps {
  /** The earlier notice. Nothing is offered without one, or once it is deleted. */
  of: string | null;
  kept?: boolean;
  onKeep: () => void;
  onDelete: () => void;
}

export function DuplicateOffer({ of, kept = false, onKeep, onDelete }: DuplicateOfferProps): ReactNode {
  const earlier = useNotice(of);
  const mine = earlier?.createdBy === useUser()?.id;
  const name = useMemberName(earlier?.createdBy ?? null);
  if (!earlier || earlier.deletedAt) return null;
  const facts = { title: earlier.title, date: shortDate(earlier.capturedOn) };
  return (
    <Question testID="duplicate" icon={Copy} question={t('duplicate')} answered={kept}>
      <Text>{name && !mine ? t('duplicateBy', { ...facts, name }) : t('duplicateOwn', facts)}</Text>
      <ChipGroup label={t('duplicate')}>
        <Chip label={t('deleteThis')} onPress={onDelete} />
        <Chip label={t('keepBoth')} selected={kept} onPress={onKeep} />
        <Chip label={t('seeOther')} onPress={() => router.push(`/notice/${earlier.id}`)} />
      </ChipGroup>
    </Question>
  );
}

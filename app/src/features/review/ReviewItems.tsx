import type { ActionItem } from '@otayori/core/wire/rows';
import * as Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { common } from '../../i18n/common';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { blankItem } from '../item/blank-item';
import { FoldedRows } from '../item/FoldedRows';
import { ItemEditor } from '../item/ItemEditor';
import { ItemRow } from '../item/ItemRow';
import { t as itemWords } from '../item/strings';
import { deletedText } from '../item/use-item-edits';
import { DoubtCard } from './DoubtCard';
import { t } from './strings';
import { Things } from './Things';
import type { Review } from './use-review';

/** The doubtful items, then the rest by day, then the folded ones. A tap opens an item over its line of the paper. */
export function ReviewItems({ review }: { review: Review }): ReactNode {
  const { notice, household, draft, doubtful, listed, folded } = review;
  const [opened, open] = useState<ActionItem | null>(null);
  const editing = review.items.find(({ id }) => id === opened?.id) ?? opened;
  const add = (): void => open(blankItem({ noticeId: notice.id, kind: 'event' }));
  const remove = (item: ActionItem): void => {
    review.setRemoved(item, true);
    open(null);
  };
  const hint = (
    <Text variant="caption" tone="pencil">
      {t('tapHint')}
    </Text>
  );
  return (
    <>
      {doubtful.length > 0 && (
        <Section title={t('toCheck')} tone="amber">
          <Stack gap="s" style={styles.spaced}>
            {doubtful.map((group) => (
              <DoubtCard key={group.item.id} group={group} review={review} onOpen={open} />
            ))}
          </Stack>
        </Section>
      )}
      <Section title={t('items')} aside={listed.length > 0 && hint}>
        {!review.items.length && (
          <Text tone="pencil" style={styles.spaced}>
            {t('noItems')}
          </Text>
        )}
        {listed.map(({ item, things }, at) => {
          const removal = draft.removals[item.id];
          if (removal) {
            const undo = () => review.setRemoved(item, false);
            const chip = (
              <Chip label={common('undo')} fullLabel={t('undoNamed', { title: item.title })} onPress={undo} />
            );
            return <Row key={item.id} label={deletedText(item, removal)} trailing={chip} />;
          }
          const previous = listed[at - 1]?.item;
          return (
            <ItemRow
              key={item.id}
              testID="review-item"
              item={item}
              household={household}
              previous={previous && previous.id in draft.removals ? undefined : previous}
              onPress={() => open(item)}
            >
              <Things things={things} review={review} onOpen={open} />
            </ItemRow>
          );
        })}
        <FoldedRows
          groups={folded.filter(({ item }) => !(item.id in draft.removals))}
          household={household}
          onOpen={open}
          onRestore={(item) => review.edit(item, { kept: true })}
        />
        <Button variant="quiet" icon={Plus} label={itemWords('addTitle')} onPress={add} style={styles.add} />
      </Section>
      {editing && (
        <ItemEditor
          item={editing}
          notice={notice}
          doneLabel={common('done')}
          onDone={(patch) => {
            review.edit(editing, editing.doubt ? { ...patch, doubt: null } : patch);
            open(null);
          }}
          onDelete={editing.title ? () => remove(editing) : undefined}
          onClose={() => open(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: SPACE.m },
  add: { alignSelf: 'flex-start', marginTop: SPACE.xs, marginLeft: -SPACE.m },
});

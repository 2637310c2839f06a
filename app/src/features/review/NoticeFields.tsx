import { sameIssuer } from '@otayori/core/family/issuers';
import { NoticePatch } from '@otayori/core/wire/edits';
import * as Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useTags } from '../../data/react/row-hooks';
import { useToday } from '../../data/react/time-hooks';
import { Chip } from '../../ui/Chip';
import { DateField } from '../../ui/DateField';
import { textProps } from '../../ui/field-props';
import { Section } from '../../ui/Section';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { ChildEditor } from '../children/ChildEditor';
import { NameChips } from '../item/NameChips';
import { TagEditor } from '../tags/TagEditor';
import { t } from './strings';
import type { Review } from './use-review';

interface FieldsProps {
  review: Review;
  /** Save leads to the field that it cannot accept. */
  inputRef?: Ref<TextInput>;
}

const switcher =
  ({ form }: Review, set: 'tags' | 'children') =>
  (id: string, on = true): void =>
    form.setFieldValue(set, (switches) => ({ ...switches, [id]: on }));

export function TitleField({ review: { form, notice }, inputRef }: FieldsProps): ReactNode {
  const { largeText } = useTheme();
  return (
    <form.Field name="title" validators={{ onChange: NoticePatch.shape.title }}>
      {(field) => (
        <TextField
          ref={inputRef}
          multiline
          submitBehavior="blurAndSubmit"
          blurOnSubmit
          label={t('noticeTitle')}
          error={textProps(field).error}
          value={notice.title}
          onChangeText={(title) => field.handleChange(title.replace(/\n/g, ' '))}
          style={largeText ? styles.tallTitle : styles.title}
        />
      )}
    </form.Field>
  );
}

/** The server has chosen already, from the issuer and the family's earlier choices. */
export function ChildrenField({ review }: FieldsProps): ReactNode {
  const { notice, household, items } = review;
  const [adding, setAdding] = useState(false);
  const choose = switcher(review, 'children');
  const chooseNew = (id: string): void => {
    // An only child gets every notice for want of another, and this one has just turned out to be a sibling's.
    const [only, ...siblings] = household.children;
    const byDefault = only && !siblings.length && notice.status === 'ready' && !review.draft.children?.[only.id];
    if (byDefault && !only.places.some((place) => sameIssuer(place, notice.issuer))) choose(only.id, false);
    choose(id);
  };
  return (
    <>
      <NameChips
        label={t('children')}
        hint={items.some(({ audience }) => audience) ? t('chooseChild') : undefined}
        options={household.children}
        chosen={notice.childIds}
        onSwitch={choose}
      >
        <Chip icon={Plus} label={t('addChild')} onPress={() => setAdding(true)} />
      </NameChips>
      {adding && <ChildEditor place={notice.issuer} onSaved={chooseNew} onClose={() => setAdding(false)} />}
    </>
  );
}

export function AboutFields({ review, inputRef }: FieldsProps): ReactNode {
  const { form, notice } = review;
  const tags = useTags();
  const today = useToday();
  const [adding, setAdding] = useState(false);
  const choose = switcher(review, 'tags');
  return (
    <Section title={t('about')}>
      <Stack style={styles.fields}>
        <NameChips label={t('tags')} options={tags} chosen={notice.tagIds} onSwitch={choose}>
          <Chip icon={Plus} label={t('newTag')} onPress={() => setAdding(true)} />
        </NameChips>
        <form.Field name="issuer" validators={{ onChange: NoticePatch.shape.issuer }}>
          {(field) => (
            <TextField
              ref={inputRef}
              label={t('issuer')}
              error={textProps(field).error}
              value={notice.issuer ?? ''}
              onChangeText={(issuer) => field.handleChange(issuer || null)}
            />
          )}
        </form.Field>
        <DateField
          label={t('noticeDate')}
          value={notice.noticeDate}
          today={today}
          onChange={(date) => form.setFieldValue('noticeDate', date)}
        />
      </Stack>
      {adding && <TagEditor onSaved={choose} onClose={() => setAdding(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: SPACE.m },
  title: { minHeight: 66 },
  tallTitle: { minHeight: 164 },
});

import { Redirect, router, useLocalSearchParams } from 'expo-router';
import * as Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { useNotice } from '../../data/react/row-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { common } from '../../i18n/common';
import { Button, IconButton } from '../../ui/Button';
import { goBack } from '../../ui/go-back';
import { frame, Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/ThemeProvider';
import { useToast } from '../../ui/Toast';
import { SPACE } from '../../ui/theme';
import { useLeaveGuard } from '../../ui/use-leave-guard';
import { DeletedBanner, useNoticeDeletion } from '../notice/deletion';
import { t as noticeWords } from '../notice/strings';
import { marksOfItems } from '../pages/marks';
import { PageStrip } from '../pages/PageStrip';
import { MissingNotice } from '../queue/MissingNotice';
import { DuplicateOffer } from './DuplicateOffer';
import { MoveOffer } from './MoveOffer';
import { AboutFields, ChildrenField, TitleField } from './NoticeFields';
import { ReviewItems } from './ReviewItems';
import { t } from './strings';
import { useNextInLine } from './use-next-in-line';
import { useReview } from './use-review';

const STRIP_HEIGHT = 86;
/** The title's line, the Save bar and the margins around a page that fills a wide window. */
const AROUND_THE_PAGE = 180;

function ReviewForm({ stored, wholeQueue }: { stored: NoticeRow; wholeQueue: boolean }): ReactNode {
  const { edits } = useEngine();
  const toast = useToast();
  const { wide, largeText } = useTheme();
  const { height } = useWindowDimensions();
  const inputs = { title: useRef<TextInput>(null), issuer: useRef<TextInput>(null) };
  const line = useNextInLine(stored, wholeQueue);
  const review = useReview(stored, {
    onInvalid: () => inputs[review.form.getFieldMeta('title')?.isValid ? 'issuer' : 'title'].current?.focus(),
    onSaved() {
      guard.release();
      edits.markSeen(stored.id);
      if (line.inLine) {
        toast({ message: line.more ? t('saved', { title: review.notice.title }) : t('allSaved') });
        line.goOn();
      } else if (wide && stored.status === 'confirmed' && router.canGoBack()) router.back();
      else router.dismissTo(`/notice/${stored.id}`);
    },
  });
  const { form, draft, notice } = review;
  const guard = useLeaveGuard(review.unsaved);
  const deletion = useNoticeDeletion(stored, () => {
    guard.release();
    if (line.inLine) line.goOn();
    else if (stored.status === 'confirmed') router.dismissTo('/');
    else goBack();
  });
  const pages = (
    <PageStrip
      pages={notice.pages}
      marks={marksOfItems(review.items)}
      height={wide ? height - AROUND_THE_PAGE : STRIP_HEIGHT}
    />
  );
  const more = line.more > 0 && (
    <Text variant="label" tone="pencil">
      {t('more', { count: line.more })}
    </Text>
  );
  const fields = (
    <>
      <Stack gap="m">
        {largeText && more}
        <DeletedBanner notice={stored} />
        <DuplicateOffer
          of={stored.duplicateOf}
          kept={draft.distinct}
          onKeep={() => form.setFieldValue('distinct', true)}
          onDelete={deletion.now}
        />
        <View style={[styles.head, !largeText && styles.across]}>
          {!wide && <View style={!largeText && styles.thumbnails}>{pages}</View>}
          <View style={!largeText && frame.fill}>
            <TitleField review={review} inputRef={inputs.title} />
          </View>
        </View>
        <ChildrenField review={review} />
        {review.moves.map((move) => (
          <MoveOffer
            key={move.later.id}
            move={move}
            answer={draft.moves[move.later.id]}
            onAnswer={(accepted) => form.setFieldValue('moves', { ...draft.moves, [move.later.id]: accepted })}
          />
        ))}
      </Stack>
      <ReviewItems review={review} />
      <AboutFields review={review} inputRef={inputs.issuer} />
    </>
  );
  return (
    <Screen
      title={t('title')}
      scroll={!wide}
      fullWidth={wide}
      tools={
        <>
          {!largeText && more}
          <IconButton icon={Trash} tone="pencil" label={noticeWords('delete')} onPress={deletion.ask} />
        </>
      }
      actions={<Button label={common('save')} disabled={stored.deletedAt !== null} onPress={form.handleSubmit} />}
    >
      {wide ? (
        <View style={styles.spread}>
          <View style={frame.fill}>{pages}</View>
          <ScrollView
            style={frame.fill}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[frame.column, styles.form]}
          >
            {fields}
          </ScrollView>
        </View>
      ) : (
        fields
      )}
      {guard.question}
      {deletion.question}
    </Screen>
  );
}

export function ReviewScreen(): ReactNode {
  const { id, queue } = useLocalSearchParams<{ id: string; queue?: string }>();
  const notice = useNotice(id);
  if (!notice) {
    return (
      <Screen title={t('title')}>
        <MissingNotice />
      </Screen>
    );
  }
  if (notice.status !== 'ready' && notice.status !== 'confirmed') return <Redirect href={`/notice/${id}/processing`} />;
  return <ReviewForm key={id} stored={notice} wholeQueue={queue === '1'} />;
}

const styles = StyleSheet.create({
  spread: { flex: 1, flexDirection: 'row', gap: SPACE.s, paddingLeft: SPACE.l },
  head: { gap: SPACE.s },
  across: { flexDirection: 'row', alignItems: 'flex-start' },
  thumbnails: { maxWidth: '42%' },
  form: { gap: SPACE.xl, paddingHorizontal: SPACE.l, paddingBottom: SPACE.xl },
});

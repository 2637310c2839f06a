import { router, useIsFocused } from 'expo-router';
import * as Pencil from 'lucide-react-native/icons/pencil';
import * as Pin from 'lucide-react-native/icons/pin';
import * as PinOff from 'lucide-react-native/icons/pin-off';
import * as Share from 'lucide-react-native/icons/share';
import * as Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { useNotice, useNoticeItems } from '../../data/react/row-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { common } from '../../i18n/common';
import { Banner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { goBack } from '../../ui/go-back';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/ThemeProvider';
import { useToast } from '../../ui/Toast';
import { Crop } from '../pages/Crop';
import { marksOfItems } from '../pages/marks';
import { PageStrip } from '../pages/PageStrip';
import { MissingNotice } from '../queue/MissingNotice';
import { DuplicateOffer } from '../review/DuplicateOffer';
import { t as reviewWords } from '../review/strings';
import { DeletedBanner, useNoticeDeletion } from './deletion';
import { FullText } from './FullText';
import { MatchStepper } from './MatchStepper';
import { NoticeFacts } from './NoticeFacts';
import { NoticeItems } from './NoticeItems';
import { useRereading } from './rereading';
import { t } from './strings';
import { useMatches } from './use-matches';
import { useScrollTo } from './use-scroll-to';
import { useShareOriginal } from './use-share-original';

const PAGE_HEIGHT = { phone: 200, wide: 380 };
/** A longer one would leave the notice little room under a header that does not scroll. */
const LONGEST_FIXED_TITLE = 24;

interface NoticeDetailProps {
  id: string;
  /** Words that a search found in it. */
  query?: string;
  /** The item by which the parent came. */
  itemId?: string;
  /** Given where it stands beside a list; it is called once the notice is deleted. */
  onClose?: () => void;
}

function Detail({ notice, query, itemId, onClose }: Omit<NoticeDetailProps, 'id'> & { notice: NoticeRow }): ReactNode {
  const { edits } = useEngine();
  const toast = useToast();
  const { wide, largeText } = useTheme();
  const focused = useIsFocused();
  const { id, pinned, pages, status, deletedAt } = notice;
  const items = useNoticeItems(id);
  const matches = useMatches(id, query);
  const { scroll, content, reveal } = useScrollTo();
  const deletion = useNoticeDeletion(notice, onClose ?? goBack);
  const original = useShareOriginal(notice);
  const rereading = useRereading(notice);
  useEffect(() => {
    if (focused) edits.markSeen(id);
  }, [edits, id, focused]);
  const switchPin = (): void => {
    edits.patchNotice(id, { pinned: !pinned });
    if (!pinned) toast({ message: t('pinned') });
  };
  const tools = (
    <>
      <IconButton icon={pinned ? PinOff : Pin} label={t(pinned ? 'unpin' : 'pin')} onPress={switchPin} />
      <IconButton icon={Share} label={t('shareOriginal')} disabled={original.busy} onPress={original.share} />
    </>
  );
  const actions = (
    <>
      {matches.all.length > 1 && <MatchStepper matches={matches} />}
      <Button
        variant={status === 'confirmed' ? 'secondary' : 'primary'}
        icon={Pencil}
        label={status === 'confirmed' ? common('edit') : reviewWords('title')}
        onPress={() => router.push(`/notice/${id}/review`)}
      />
    </>
  );
  const titleScrolls = largeText || notice.title.length > LONGEST_FIXED_TITLE;
  const marks = matches.all.length ? matches.marks : marksOfItems(items, itemId);
  return (
    <Screen
      title={titleScrolls ? t('title') : notice.title}
      embedded={Boolean(onClose)}
      scrollRef={scroll}
      {...(!deletedAt && { tools, actions })}
    >
      <View ref={content} collapsable={false}>
        <Stack gap="xl">
          <Stack gap="m">
            {titleScrolls && (
              <Text variant="heading" level={2}>
                {notice.title}
              </Text>
            )}
            <NoticeFacts notice={notice} />
            <DeletedBanner notice={notice} />
            {!deletedAt && (
              <>
                {status === 'ready' && <Banner tone="amber" message={t('unchecked')} />}
                <DuplicateOffer
                  of={notice.duplicateOf}
                  onKeep={() => edits.patchNotice(id, { duplicateOf: null })}
                  onDelete={deletion.now}
                />
                {rereading.suggestion}
              </>
            )}
            <PageStrip pages={pages} marks={marks} height={wide ? PAGE_HEIGHT.wide : PAGE_HEIGHT.phone} />
          </Stack>
          {!deletedAt && <NoticeItems notice={notice} own={items} itemId={itemId} reveal={reveal} />}
          {matches.text ? (
            <FullText
              text={matches.text}
              matches={matches.all}
              current={matches.all[matches.at]}
              crop={<Crop pages={pages} place={matches.place} marks={matches.marks} />}
              reveal={reveal}
            />
          ) : null}
          {!deletedAt && (
            <View>
              {rereading.line}
              <Row danger icon={Trash} label={t('delete')} onPress={deletion.ask} />
            </View>
          )}
        </Stack>
      </View>
      {original.sheet}
      {deletion.question}
    </Screen>
  );
}

export function NoticeDetail({ id, ...shown }: NoticeDetailProps): ReactNode {
  const notice = useNotice(id);
  const { onClose } = shown;
  const unread = notice && !notice.deletedAt && notice.status !== 'ready' && notice.status !== 'confirmed';
  useEffect(() => {
    if (!unread) return;
    onClose?.();
    (onClose ? router.push : router.replace)(`/notice/${id}/processing`);
  }, [unread, id, onClose]);
  if (notice && !unread) return <Detail key={id} notice={notice} {...shown} />;
  return (
    <Screen title={t('title')} embedded={Boolean(onClose)}>
      {!unread && <MissingNotice />}
    </Screen>
  );
}

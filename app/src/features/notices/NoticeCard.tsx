import * as Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { useChildren, useTags } from '../../data/react/row-hooks';
import { useUser } from '../../data/react/session-hooks';
import { useToday } from '../../data/react/time-hooks';
import type { NoticeRow } from '../../data/replica/rows';
import { common } from '../../i18n/common';
import { shortDate } from '../../i18n/wording';
import { Box } from '../../ui/elements';
import { Mark, Slip } from '../../ui/Slip';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { CORNER, SPACE } from '../../ui/theme';
import { t } from './strings';
import { Thumbnail } from './Thumbnail';

function StatusMark({ notice }: { notice: NoticeRow }): ReactNode {
  const userId = useUser()?.id ?? '';
  const { status, seenBy, createdBy } = notice;
  if (status === 'ready') return <Mark tone="amber" label={common('unchecked')} />;
  if (status !== 'confirmed') return <Mark tone={status === 'failed' ? 'red' : 'amber'} label={t(status)} />;
  return createdBy !== userId && !seenBy.includes(userId) && <Mark tone="accent" label={t('unseen')} />;
}

/** 5/2(金) · さくら保育園 */
export function DateAndIssuer({ notice }: { notice: NoticeRow }): ReactNode {
  const date = shortDate(notice.noticeDate ?? notice.capturedOn, useToday());
  return (
    <Text variant="caption" tone="pencil">
      {[date, notice.issuer].filter(Boolean).join(' · ')}
    </Text>
  );
}

interface NoticeCardProps {
  notice: NoticeRow;
  onOpen: (notice: NoticeRow) => void;
  /** It is open beside the list. */
  current: boolean;
}

/** A sheet of paper with a turned-down corner. */
export const NoticeCard = memo(function NoticeCard({ notice, onOpen, current }: NoticeCardProps): ReactNode {
  const styles = useStyles();
  const { largeText } = useTheme();
  const children = useChildren().filter(({ id }) => notice.childIds.includes(id));
  const tags = useTags().filter(({ id }) => notice.tagIds.includes(id));
  return (
    <Touchable
      testID="notice-card"
      aria-current={current}
      onPress={() => onOpen(notice)}
      style={[styles.card, largeText && styles.stacked, current && styles.current]}
    >
      <Thumbnail page={notice.pages[0]} />
      <Stack gap="xs" style={!largeText && styles.words}>
        <Text variant="strong">{notice.title || common('untitled')}</Text>
        <DateAndIssuer notice={notice} />
        <Inline gap="xs">
          <StatusMark notice={notice} />
          {notice.duplicateOf && <Mark tone="amber" label={t('duplicate')} />}
          {[...children, ...tags].map(({ id, name, color }) => (
            <Slip key={id} label={name} colour={color} />
          ))}
          {notice.pinned && <Mark icon={Pin} label={t('pinned')} />}
          {notice.pageCount > 1 && <Mark label={t('pages', { count: notice.pageCount })} />}
        </Inline>
      </Stack>
      <Box style={styles.corner} />
    </Touchable>
  );
});

const FOLD = 14;

const useStyles = themedStyles((colours) => ({
  card: {
    position: 'relative',
    flexDirection: 'row',
    gap: SPACE.m,
    marginTop: SPACE.s,
    padding: SPACE.m,
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: CORNER.slip,
    backgroundColor: colours.sheet,
  },
  stacked: { flexDirection: 'column' },
  current: { borderColor: colours.accent, backgroundColor: colours.accentWash },
  words: { flex: 1 },
  corner: {
    position: 'absolute',
    top: -1,
    right: -1,
    borderLeftWidth: FOLD,
    borderTopWidth: FOLD,
    borderLeftColor: colours.rule,
    borderTopColor: colours.page,
  },
}));

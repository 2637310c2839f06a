import { router } from 'expo-router';
import { type ReactNode, Suspense, useCallback, useState } from 'react';
import { useHasNotices } from '../../data/react/row-hooks';
import { Box } from '../../ui/elements';
import { EmptyState } from '../../ui/States';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { NoticeBeside } from './NoticeBeside';
import { t } from './strings';

export interface NoticeLink {
  id: string;
  /** Words to find in it. */
  q?: string;
  item?: string;
}

export function pushNotice(link: NoticeLink): void {
  router.push({ pathname: '/notice/[id]', params: { ...link } });
}

interface NoticePane {
  /** The notice that stands beside the list, if one does. */
  shown: NoticeLink | null;
  open: (link: NoticeLink) => void;
  close: () => void;
}

/** Opens a notice beside the list on a wide window, and as a screen of its own elsewhere. */
export function useNoticePane(): NoticePane {
  const { wide } = useTheme();
  const [shown, show] = useState<NoticeLink | null>(null);
  const open = useCallback((link: NoticeLink) => (wide ? show(link) : pushNotice(link)), [wide]);
  return { shown: wide ? shown : null, open, close: () => show(null) };
}

export function SideBySide({ pane, children }: { pane: NoticePane; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const hasNotices = useHasNotices();
  const { shown, close } = pane;
  return (
    <Box style={styles.spread}>
      <Box style={styles.list}>{children}</Box>
      {wide && shown && (
        <Box style={styles.notice}>
          <Suspense>
            <NoticeBeside
              key={`${shown.id}/${shown.q}`}
              id={shown.id}
              query={shown.q}
              itemId={shown.item}
              onClose={close}
            />
          </Suspense>
        </Box>
      )}
      {wide && !shown && hasNotices && (
        <Box role="complementary" style={[styles.notice, styles.blank]}>
          <EmptyState title={t('chooseNotice')} />
        </Box>
      )}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  spread: { flex: 1, flexDirection: 'row', backgroundColor: colours.page },
  list: { flex: 4 },
  notice: { flex: 5, borderLeftWidth: 1, borderColor: colours.rule },
  blank: { justifyContent: 'center' },
}));

import { router } from 'expo-router';
import * as CalendarDays from 'lucide-react-native/icons/calendar-days';
import * as Files from 'lucide-react-native/icons/files';
import * as NotebookText from 'lucide-react-native/icons/notebook-text';
import * as Plus from 'lucide-react-native/icons/plus';
import * as Users from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../../i18n/common';
import { Box } from '../../ui/elements';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { CORNER, SPACE } from '../../ui/theme';
import { t } from './strings';

const TABS = [
  { route: 'index', name: 'home', glyph: NotebookText },
  { route: 'calendar', name: 'calendar', glyph: CalendarDays },
  { route: 'notices', name: 'notices', glyph: Files },
  { route: 'family', name: 'family', glyph: Users },
] as const;
/** Five labels across 320 dp have room for no more; each screen repeats its name at full size. */
const LABEL_SCALE = 1.1;

/** Index tabs: the current one is a piece of the page that reaches into the cover. */
export function TabBar({ current, onChoose }: { current?: string; onChoose: (route: string) => void }): ReactNode {
  const styles = useStyles();
  const { wide } = useTheme();
  const insets = useSafeAreaInsets();
  const tabs = TABS.map(({ route, name, glyph }) => {
    const here = route === current;
    return (
      <Touchable
        key={route}
        role="link"
        aria-label={t(name)}
        aria-current={here ? 'page' : undefined}
        filled={here}
        onPress={() => onChoose(route)}
        style={[styles.tab, wide ? styles.sideTab : styles.bottomTab, here && styles.here]}
      >
        <Icon glyph={glyph} tone={here ? 'accent' : 'pencil'} />
        <Text variant="tiny" tone={here ? 'accent' : 'pencil'} maxScale={LABEL_SCALE} style={styles.label}>
          {t(name)}
        </Text>
      </Touchable>
    );
  });
  const add = (
    <Touchable
      key="add"
      aria-label={common('add')}
      filled
      onPress={() => router.navigate('/add')}
      style={[styles.tab, styles.add, wide ? styles.sideAdd : styles.bottomAdd]}
    >
      <Icon glyph={Plus} tone="onAccent" />
      <Text variant="tiny" tone="onAccent" maxScale={LABEL_SCALE}>
        {common('add')}
      </Text>
    </Touchable>
  );
  const edges = wide
    ? { paddingTop: insets.top + SPACE.l, paddingLeft: insets.left + SPACE.m }
    : { paddingBottom: Math.max(insets.bottom, 6), paddingLeft: insets.left + 4, paddingRight: insets.right + 4 };
  return (
    <Box role="navigation" aria-label={t('tabs')} style={[styles.cover, !wide && styles.across, edges]}>
      {wide ? [add, ...tabs] : [...tabs.slice(0, 2), add, ...tabs.slice(2)]}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  cover: { backgroundColor: colours.cover },
  across: { flexDirection: 'row' },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  bottomTab: { flex: 1, minHeight: 58, borderBottomLeftRadius: 12, borderBottomRightRadius: 12 },
  sideTab: { width: 84, minHeight: 72, borderTopLeftRadius: 12, borderBottomLeftRadius: 12 },
  label: { letterSpacing: -0.3 },
  here: { backgroundColor: colours.page },
  add: { backgroundColor: colours.accent, borderRadius: CORNER.control },
  bottomAdd: { flex: 1, maxWidth: 96, minHeight: 52, marginTop: 6, marginHorizontal: 6 },
  sideAdd: { minHeight: 64, marginRight: SPACE.m, marginBottom: SPACE.l },
}));

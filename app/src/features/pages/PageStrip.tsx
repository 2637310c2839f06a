import type { Page } from '@otayori/core/wire/rows';
import * as ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { CORNER, SPACE, TARGET } from '../../ui/theme';
import { fittedIn } from './framing';
import { PageImage, type PageMark } from './PageImage';
import { PageViewer } from './PageViewer';
import { t } from './strings';

/** Later pages start out of sight, and thirty at full size would be megabytes. */
const SHARP_PAGES = 3;
const THUMBNAIL_HEIGHT = 160;
/** Width over height: a short pasted text makes a page far wider than it is tall. */
const WIDEST = 1.45;

/** A notice's pages side by side on the desk. A tap opens one in the viewer. */
export function PageStrip({ pages, marks, height }: { pages: Page[]; marks: PageMark[]; height: number }): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState<number | null>(null);
  const small = height <= THUMBNAIL_HEIGHT;
  if (!pages.length) return null;
  return (
    <View role="group" aria-label={t('pages')} style={!small && styles.desk}>
      <ScrollView horizontal contentContainerStyle={small ? styles.smallPages : styles.pages}>
        {pages.map((page) => (
          <Touchable
            key={page.id}
            filled
            testID="page"
            aria-label={t('openPage', { number: page.index + 1, total: pages.length })}
            onPress={() => setOpen(page.index)}
            style={styles.target}
          >
            <View style={[styles.page, fittedIn({ height, width: height * WIDEST }, page)]}>
              <PageImage
                page={page}
                marks={small ? [] : marks}
                size={!small && page.index < SHARP_PAGES ? 'full' : 'thumbnail'}
              />
            </View>
            <View style={styles.lens}>
              <Icon glyph={ZoomIn} tone="onAccent" size={13} />
            </View>
          </Touchable>
        ))}
      </ScrollView>
      {open !== null && <PageViewer pages={pages} marks={marks} start={{ page: open }} onClose={() => setOpen(null)} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  desk: { borderRadius: CORNER.slip, backgroundColor: colours.cover },
  pages: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.m, padding: SPACE.m },
  smallPages: { gap: SPACE.s, paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
  target: { position: 'relative', minWidth: TARGET, alignItems: 'center' },
  page: { borderWidth: 1, borderColor: colours.rule, backgroundColor: colours.sheet },
  lens: { position: 'absolute', right: -4, bottom: -4, padding: 4, borderRadius: 20, backgroundColor: colours.accent },
}));

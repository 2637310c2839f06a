import type { Box } from '@otayori/core/wire/reading';
import type { Page } from '@otayori/core/wire/rows';
import * as ChevronLeft from 'lucide-react-native/icons/chevron-left';
import * as ChevronRight from 'lucide-react-native/icons/chevron-right';
import * as X from 'lucide-react-native/icons/x';
import * as ZoomIn from 'lucide-react-native/icons/zoom-in';
import * as ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { usePageImage } from '../../data/react/image-hooks';
import { common } from '../../i18n/common';
import { Zoomable } from '../../platform/zoomable';
import type { Size, Zoom } from '../../platform/zoomable-types';
import { announce } from '../../ui/announce';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Overlay } from '../../ui/Overlay';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { fittedIn, focusOn } from './framing';
import { PageImage, type PageMark } from './PageImage';
import { t } from './strings';

const ZOOM_STEP = 1.6;

interface PageViewerProps {
  pages: Page[];
  marks: PageMark[];
  /** With a box, the viewer opens zoomed in on it. */
  start: { page: number; box?: Box };
  onClose: () => void;
}

export function PageViewer({ pages, marks, start, onClose }: PageViewerProps): ReactNode {
  const styles = useStyles();
  const insets = useTheme().windowInsets;
  const zoom = useRef<Zoom>(null);
  const [index, setIndex] = useState(start.page);
  const [room, setRoom] = useState<Size | null>(null);
  const [marked, setMarked] = useState(true);
  const page = pages[index];
  const { failed } = usePageImage(page, 'full');
  const nameOf = (at: number): string => t('pageOf', { number: at + 1, total: pages.length });
  const turn = (step: number): void => {
    if (!pages[index + step]) return;
    setIndex(index + step);
    announce(nameOf(index + step));
  };
  return (
    <Overlay label={t('pages')} onClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.header}>
          <IconButton icon={X} label={common('close')} onPress={onClose} />
          <Text variant="strong" level={2} style={styles.name}>
            {nameOf(index)}
          </Text>
          {marks.length > 0 && <Chip label={t('marks')} selected={marked} onPress={() => setMarked(!marked)} />}
        </View>
        {failed && <Banner tone="amber" message={t('notHere')} />}
        <View style={styles.desk} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
          {page && room && (
            <Zoomable
              key={page.id}
              ref={zoom}
              label={nameOf(index)}
              size={fittedIn(room, page)}
              focus={start.box && index === start.page ? focusOn(start.box, page, room) : null}
              onSwipe={turn}
            >
              <PageImage zoomable page={page} size="full" marks={marked ? marks : []} />
            </Zoomable>
          )}
        </View>
        <View style={styles.tools}>
          <IconButton icon={ChevronLeft} label={t('previous')} disabled={index === 0} onPress={() => turn(-1)} />
          <IconButton icon={ZoomOut} label={t('zoomOut')} onPress={() => zoom.current?.zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon={ZoomIn} label={t('zoomIn')} onPress={() => zoom.current?.zoomBy(ZOOM_STEP)} />
          <IconButton icon={ChevronRight} label={t('next')} disabled={!pages[index + 1]} onPress={() => turn(1)} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  viewer: { flex: 1, backgroundColor: colours.page },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, paddingRight: SPACE.l },
  name: { flex: 1 },
  desk: { flex: 1, backgroundColor: colours.cover },
  tools: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.xl, padding: SPACE.s },
}));

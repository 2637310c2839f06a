import type { Place } from '@otayori/core/wire/reading';
import type { Page } from '@otayori/core/wire/rows';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePageImage } from '../../data/react/image-hooks';
import { LIGHT } from '../../ui/theme';
import { positionIn, wholePage } from './framing';

/** An item is ruled round in ink, the one looked at in red pen, and a search match lies under the marker. */
export interface PageMark extends Place {
  kind: 'item' | 'chosen' | 'match';
}

interface PageImageProps {
  page: Page;
  size: 'thumbnail' | 'full';
  marks: PageMark[];
  /** It can be zoomed, so the picture must not be decoded at the size that it first has. */
  zoomable?: boolean;
}

/** Fills its parent, which must have the page's proportions. */
export function PageImage({ page, size, marks, zoomable }: PageImageProps): ReactNode {
  const wanted = usePageImage(page, size);
  const small = usePageImage(page, 'thumbnail');
  const uri = wanted.uri ?? small.uri;
  if (!uri) return null;
  const air = page.width / 300;
  return (
    <View aria-hidden style={styles.paper}>
      <Image source={{ uri }} alt="" contentFit="fill" allowDownscaling={!zoomable} style={StyleSheet.absoluteFill} />
      {[...new Map(marks.map((mark) => [JSON.stringify(mark), mark]))].map(([key, { kind, box, page: index }]) => {
        if (index !== page.index) return null;
        const around = { x: box.x - air, y: box.y - air, width: box.width + 2 * air, height: box.height + 2 * air };
        return (
          <View
            key={key}
            testID={`mark-${kind}`}
            style={[styles.mark, styles[kind], positionIn(wholePage(page), around)]}
          />
        );
      })}
    </View>
  );
}

// Paper is white in the dark theme too.
const styles = StyleSheet.create({
  paper: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  mark: { position: 'absolute', borderRadius: 2 },
  item: { borderWidth: 1, borderColor: `${LIGHT.accent}80`, backgroundColor: `${LIGHT.accent}14` },
  chosen: { borderWidth: 1.5, borderColor: LIGHT.red },
  match: { borderBottomWidth: 2, borderColor: LIGHT.amber, backgroundColor: 'rgba(255, 214, 0, 0.38)' },
});

import type { Place } from '@otayori/core/wire/reading';
import type { Page } from '@otayori/core/wire/rows';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { usePageImage } from '../../data/react/image-hooks';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { CORNER, LIGHT, TARGET } from '../../ui/theme';
import { cropAround, positionIn, stripsAround, wholePage } from './framing';
import { PageImage, type PageMark } from './PageImage';
import { PageViewer } from './PageViewer';
import { t } from './strings';

interface CropProps {
  pages: Page[];
  place: Place | null;
  /** Left out, the place itself is ringed. */
  marks?: PageMark[];
}

/** The very line of the paper, cut out. A tap shows it on its page. */
export function Crop({ pages, place, marks: given }: CropProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const page = pages.find(({ index }) => index === place?.page);
  const { failed } = usePageImage(page, 'full');
  if (!page || !place) return null;
  if (failed) {
    return (
      <Text variant="caption" tone="pencil">
        {t('notHere')}
      </Text>
    );
  }
  const crop = cropAround(place.box, page);
  const marks: PageMark[] = given ?? [{ ...place, kind: 'chosen' }];
  return (
    <>
      <Touchable filled testID="crop" aria-label={t('openLine')} onPress={() => setOpen(true)} style={styles.target}>
        <View style={[styles.cutting, { aspectRatio: crop.width / crop.height }]}>
          <View style={[styles.page, positionIn(crop, wholePage(page))]}>
            <PageImage page={page} size="full" marks={marks} />
          </View>
          {stripsAround(place.box, crop).map((strip) => (
            <View key={strip.y} style={[styles.veil, positionIn(crop, strip)]} />
          ))}
        </View>
      </Touchable>
      {open && <PageViewer pages={pages} marks={marks} start={place} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { width: '100%', maxWidth: 520, minHeight: TARGET, justifyContent: 'center' },
  cutting: {
    width: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.rule,
    borderRadius: CORNER.slip,
    backgroundColor: colours.cover,
  },
  page: { position: 'absolute' },
  veil: { position: 'absolute', backgroundColor: LIGHT.sheet, opacity: 0.62 },
}));

import type { Page } from '@otayori/core/wire/rows';
import { Image } from 'expo-image';
import * as FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePageImage } from '../../data/react/image-hooks';
import { Box } from '../../ui/elements';
import { Icon } from '../../ui/Icon';
import { themedStyles } from '../../ui/ThemeProvider';

/** A notice's first page in the shape of A4. The title always stands beside it, so screen readers skip it. */
export function Thumbnail({ page, width = 64 }: { page: Page | undefined; width?: number }): ReactNode {
  const styles = useStyles();
  const { uri } = usePageImage(page, 'thumbnail');
  return (
    <Box aria-hidden style={[styles.paper, { width, height: Math.round(width * Math.SQRT2) }]}>
      {uri ? (
        <Image source={{ uri }} contentFit="cover" contentPosition="top left" alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={FileText} tone="pencil" />
      )}
    </Box>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: {
    position: 'relative',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.cover,
  },
}));

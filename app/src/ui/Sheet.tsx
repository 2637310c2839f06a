import * as X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { common } from '../i18n/common';
import { ActionBar } from './ActionBar';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { themedStyles, useTheme } from './ThemeProvider';
import { CORNER, SPACE, TARGET } from './theme';
import { useEntrance } from './use-entrance';

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Buttons that stay in view under the content. */
  actions?: ReactNode;
}

/** Open for as long as it is rendered. It rises from the bottom, or stands in the middle of a wide window. */
export function Sheet({ title, onClose, children, actions }: SheetProps): ReactNode {
  const styles = useStyles();
  const { wide, largeText, windowInsets: insets } = useTheme();
  const translateY = useEntrance().interpolate({ inputRange: [0, 1], outputRange: [48, 0] });
  const heading = (
    <Text variant="heading" level={2} style={styles.title}>
      {title}
    </Text>
  );
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View style={[styles.place, wide && styles.middle, { paddingTop: insets.top + SPACE.l }]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, wide && styles.card, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
          >
            <View style={styles.close}>
              <IconButton icon={X} label={common('close')} tone="pencil" onPress={onClose} />
            </View>
            {!largeText && <View style={styles.header}>{heading}</View>}
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {/* In large text a long title would leave no room under it, so it scrolls too. */}
              {largeText && heading}
              {children}
            </ScrollView>
            {actions && (
              <View style={styles.actions}>
                <ActionBar>{actions}</ActionBar>
              </View>
            )}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((colours) => ({
  scrim: { flex: 1, backgroundColor: colours.scrim },
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  middle: { justifyContent: 'center', paddingBottom: SPACE.l },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    backgroundColor: colours.sheet,
  },
  card: { borderRadius: CORNER.sheet },
  close: {
    position: 'absolute',
    top: SPACE.s,
    right: SPACE.s,
    zIndex: 1,
    borderRadius: TARGET / 2,
    backgroundColor: colours.sheet,
  },
  header: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  title: { paddingTop: 11, paddingRight: TARGET },
  content: { gap: SPACE.l, padding: SPACE.l, paddingTop: SPACE.xs },
  actions: { padding: SPACE.l, paddingTop: SPACE.s },
}));

import * as ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, type Ref, useRef, useState } from 'react';
import { KeyboardAvoidingView, type Text as NativeText, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { common } from '../i18n/common';
import { ActionBar } from './ActionBar';
import { IconButton } from './Button';
import { goBack } from './go-back';
import { Text } from './Text';
import { themedStyles, useTheme } from './ThemeProvider';
import { COLUMN, SPACE } from './theme';
import { useArrival } from './use-arrival';

interface ScreenProps {
  title: string;
  children: ReactNode;
  /** False on a screen with nothing behind it; a function replaces going back. */
  back?: boolean | (() => void);
  /** Icon buttons at the end of the title's line. */
  tools?: ReactNode;
  /** Buttons at the bottom, above the keyboard. */
  actions?: ReactNode;
  /** False where the content is a list that scrolls by itself; it gets no padding then. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** It stands beside a list that is the screen proper. */
  embedded?: boolean;
  /** The content may use the whole width of a wide window. */
  fullWidth?: boolean;
}

/** The frame of every screen: safe areas, the title, room for the keyboard, and the main actions under the thumb. */
export function Screen(props: ScreenProps): ReactNode {
  const { title, children, embedded, back = !embedded, tools, actions, scroll = true, scrollRef, fullWidth } = props;
  const styles = useStyles();
  const { largeText } = useTheme();
  const insets = useSafeAreaInsets();
  const heading = useRef<NativeText>(null);
  useArrival(embedded ? null : title, heading);
  // The keyboard's place is known in the window and the screen's in its parent, which a banner pushes down.
  const header = useRef<View>(null);
  const [pushedDown, setPushedDown] = useState(0);
  const measure = (): void =>
    header.current?.measure((_x, y, _width, _height, _pageX, pageY) => setPushedDown(pageY - y || 0));
  const column = !fullWidth && frame.column;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={pushedDown}
      onLayout={Platform.OS === 'web' ? undefined : measure}
      {...(embedded ? { role: 'region', 'aria-label': title } : { role: 'main' })}
      style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <View ref={header} collapsable={false} style={[styles.header, column, back && styles.headerWithBack]}>
        {back && <IconButton icon={ArrowLeft} label={common('back')} onPress={back === true ? goBack : back} />}
        <Text
          ref={heading}
          variant={back || embedded || largeText ? 'heading' : 'title'}
          level={embedded ? 2 : 1}
          style={styles.title}
        >
          {title}
        </Text>
        {tools}
      </View>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, column, !actions && { paddingBottom: insets.bottom + SPACE.xl }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, column]}>{children}</View>
      )}
      {actions && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[styles.actions, frame.column]}>
            <ActionBar>{actions}</ActionBar>
          </View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export const frame = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN, alignSelf: 'center' },
  /** The side margins of the page, for the content of a list. */
  margins: { paddingHorizontal: SPACE.l },
  fill: { flex: 1 },
});

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1, backgroundColor: colours.page },
  header: { minHeight: 60, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.l, paddingRight: SPACE.xs },
  headerWithBack: { paddingLeft: SPACE.xs },
  title: { flex: 1, paddingVertical: SPACE.s },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.xl, padding: SPACE.l, paddingTop: SPACE.s },
  footer: { borderTopWidth: 1, borderColor: colours.rule },
  actions: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
}));

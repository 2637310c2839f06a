import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './elements';
import { Text } from './Text';
import { themedStyles } from './ThemeProvider';
import { Touchable } from './Touchable';
import { CORNER, SPACE, TARGET } from './theme';

interface Toast {
  message: string;
  /** Most often Undo. */
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = { plain: 3500, withAction: 7000 };
/** Clear of the tab bar and of a screen's action bar. */
const LIFT = 84;

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useToast(): (toast: Toast) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, show] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => show(null), toast.action ? SHOWN_MS.withAction : SHOWN_MS.plain);
    return () => clearTimeout(timer);
  }, [toast]);
  const act = (): void => {
    show(null);
    toast?.action?.onPress();
  };
  return (
    <ToastContext value={show}>
      {children}
      <Box role="status" style={[styles.place, { bottom: insets.bottom + LIFT }]}>
        {toast && (
          <Box style={styles.toast}>
            <Text variant="label" style={[styles.words, styles.message]}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable filled onPress={act} style={styles.action}>
                <Text variant="strong" style={[styles.words, styles.link]}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Box>
        )}
      </Box>
    </ToastContext>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { position: 'absolute', left: SPACE.l, right: SPACE.l, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: CORNER.control,
    backgroundColor: colours.ink,
  },
  words: { color: colours.page },
  message: { flexGrow: 1, flexBasis: 160, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: SPACE.l },
  link: { textDecorationLine: 'underline' },
}));

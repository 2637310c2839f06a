import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { common } from '../../i18n/common';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/States';
import { ThemeProvider, themedStyles } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { t } from './strings';

function Apology({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.page}>
      <EmptyState drawing="search" title={t('crashed')} message={t('crashedHint')}>
        <Button label={common('retry')} onPress={retry} />
      </EmptyState>
    </View>
  );
}

/** It replaces the root layout, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <Apology retry={retry} />
    </ThemeProvider>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, justifyContent: 'center', padding: SPACE.l, backgroundColor: colours.page },
}));

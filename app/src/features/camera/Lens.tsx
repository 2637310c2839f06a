import { useIsFocused } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PickedFile } from '../../data/ports';
import { common } from '../../i18n/common';
import { openCameraSettings, Viewfinder } from '../../platform/camera';
import type { CameraState, Shutter } from '../../platform/camera-types';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/States';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { SPACE } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { t } from './strings';

function NoPreview({ state, onRetry }: { state: Exclude<CameraState, 'live'>; onRetry: () => void }): ReactNode {
  if (state === 'starting' || state === 'system') return <EmptyState title={t(state)} />;
  const retry = <Button variant="secondary" label={common('retry')} onPress={onRetry} />;
  if (state === 'unavailable') {
    return (
      <EmptyState drawing="search" title={t('unavailable')} message={t('unavailableWhy')}>
        {retry}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      drawing="search"
      title={t('denied')}
      message={openCameraSettings ? t('deniedWhy') : `${t('deniedWhy')}\n${t('deniedInBrowser')}`}
    >
      {openCameraSettings ? <Button label={t('openSettings')} onPress={openCameraSettings} /> : retry}
    </EmptyState>
  );
}

interface LensProps {
  onPhoto: (photo: PickedFile) => Promise<void>;
  /** Between the preview and the shutter. */
  children: ReactNode;
  /** To either side of the shutter. */
  before?: ReactNode;
  after?: (shooting: boolean) => ReactNode;
}

/** The live preview, or why there is none, and the shutter. */
export function Lens({ onPhoto, children, before, after }: LensProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [state, setState] = useState<CameraState>('starting');
  const [attempt, setAttempt] = useState(0);
  const shoot = useAction(async () => {
    const photo = await shutter.current?.shoot();
    if (photo) await onPhoto(photo);
  });
  // A browser that refuses the preview still lends the system's camera.
  const ready = state === 'live' || state === 'system' || (state === 'denied' && !openCameraSettings);
  return (
    <View style={[styles.lens, { paddingBottom: insets.bottom + SPACE.m }]}>
      <View style={styles.finder}>
        <View style={[StyleSheet.absoluteFill, shoot.busy && styles.blink]}>
          {focused && <Viewfinder key={attempt} ref={shutter} label={t('preview')} onState={setState} />}
        </View>
        {state !== 'live' && (
          <ScrollView tabIndex={0} style={styles.cover} contentContainerStyle={styles.reason}>
            <NoPreview state={state} onRetry={() => setAttempt(attempt + 1)} />
          </ScrollView>
        )}
      </View>
      <ProblemBanner problem={shoot.problem} />
      {children}
      <View style={styles.controls}>
        <View style={styles.side}>{before}</View>
        <Touchable
          filled
          aria-label={t('shutter')}
          aria-busy={shoot.busy}
          disabled={!ready}
          onPress={shoot.run}
          style={styles.ring}
        >
          <View style={styles.disc} />
        </Touchable>
        <View style={styles.side}>{after?.(shoot.busy)}</View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  lens: { flex: 1, gap: SPACE.xs },
  finder: { flex: 1, minHeight: 120, overflow: 'hidden', backgroundColor: '#000000' },
  blink: { opacity: 0.6 },
  cover: { backgroundColor: colours.cover },
  reason: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.l },
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingHorizontal: SPACE.m },
  side: { flex: 1 },
  ring: { width: 76, height: 76, padding: 4, borderWidth: 3, borderRadius: 38, borderColor: colours.accent },
  disc: { flex: 1, borderRadius: 32, backgroundColor: colours.accent },
}));

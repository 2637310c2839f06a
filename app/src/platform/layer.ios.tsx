import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { LayerProps } from './layer-types';
import { watchSystemDialogs } from './system-dialog';

/**
 * Not a `Modal`, which is a view controller here: one cannot be presented beside another, and one that is closed while
 * it presents another stays, empty, and takes every touch. This view lies above all view controllers instead, the
 * system's pickers too, so it steps aside for those.
 */
export function Layer({ covered, children }: LayerProps): ReactNode {
  const [aside, setAside] = useState(false);
  useEffect(() => watchSystemDialogs(setAside), []);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <>
      {/* `Share.share` never settles where an app is chosen and then cancelled; the next touch shows that it is over. */}
      {aside && <View style={StyleSheet.absoluteFill} onTouchStart={() => setAside(false)} />}
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!aside && !covered}>
        {/* Taking the touch keeps it from whatever encloses the layer in React's tree. */}
        <View
          collapsable={false}
          aria-hidden={aside || covered}
          onStartShouldSetResponder={() => true}
          style={[StyleSheet.absoluteFill, aside && styles.aside]}
        >
          {children}
        </View>
      </FullWindowOverlay>
    </>
  );
}

const styles = StyleSheet.create({ aside: { opacity: 0, pointerEvents: 'none' } });

import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import { MOST_ZOOM, type ZoomableProps } from './zoomable-types';

export function Zoomable({ ref, label, size, focus, onSwipe, children }: ZoomableProps): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null);

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => zoom.current?.zoom(zoom.current.getState().scale * factor),
  }));

  // The toolkit clamps to sizes that it measures in this same layout pass, so the focus waits a frame for them.
  const showFocus = (): void => {
    if (!focus) return;
    const { x, y, scale } = focus;
    const state = { scale, translateX: (0.5 - x) * size.width * scale, translateY: (0.5 - y) * size.height * scale };
    requestAnimationFrame(() => zoom.current?.setTransformState(state, false));
  };

  // On Android a modal is a window of its own, which the app's gesture root does not reach.
  return (
    <GestureHandlerRootView style={{ flex: 1, overflow: 'hidden' }}>
      <ResumableZoom
        ref={zoom}
        extendGestures
        maxScale={MOST_ZOOM}
        onSwipe={(direction) => {
          if (direction === 'left' || direction === 'right') onSwipe(direction === 'left' ? 1 : -1);
        }}
      >
        <View style={size} onLayout={showFocus} accessible role="img" aria-label={label}>
          {children}
        </View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}

import { Camera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import type { ViewfinderProps } from './camera-types';

/** Null where an app cannot open the place in which the camera is allowed. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();

/** Asks once, then looks again whenever the user comes back, perhaps from Settings. */
function useCameraGranted(): boolean | null {
  const [granted, setGranted] = useState<boolean | null>(null);
  useEffect(() => {
    const asked = Camera.requestCameraPermissionsAsync().then((answer) => setGranted(answer.granted));
    const returns = AppState.addEventListener('change', async (state) => {
      if (state !== 'active') return;
      await asked;
      setGranted((await Camera.getCameraPermissionsAsync()).granted);
    });
    return () => returns.remove();
  }, []);
  return granted;
}

export function Viewfinder({ ref, label, onState }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const granted = useCameraGranted();

  useEffect(() => onState(granted === false ? 'denied' : 'starting'), [granted, onState]);

  useImperativeHandle(ref, () => ({
    async shoot() {
      const picture = await camera.current?.takePictureAsync({ quality: 0.85 });
      return picture ? { mime: 'image/jpeg', bytes: new File(picture.uri).size, source: picture.uri } : null;
    },
  }));

  if (!granted) return null;
  // The defaults are the back camera, the sensor's full size and continuous focus; `autofocus="on"` would focus once.
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      accessible
      aria-label={label}
      ratio="4:3"
      animateShutter={false}
      onCameraReady={() => onState('live')}
      onMountError={() => onState('unavailable')}
    />
  );
}

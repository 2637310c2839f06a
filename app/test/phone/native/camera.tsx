import { type ReactNode, type Ref, useEffect, useImperativeHandle } from 'react';
import { phone } from '../hardware';

export const Camera = {
  requestCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed }),
  getCameraPermissionsAsync: async () => ({ granted: phone.cameraAllowed }),
};

export function CameraView({ ref, onCameraReady }: { ref: Ref<object>; onCameraReady(): void }): ReactNode {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: `file://${phone.inFrontOfCamera.shift()}` }),
  }));
  useEffect(() => {
    const warmingUp = setTimeout(onCameraReady);
    return () => clearTimeout(warmingUp);
  }, [onCameraReady]);
  return null;
}

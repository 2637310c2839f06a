import { DeviceEventEmitter } from 'react-native';

const EVENT = 'otayori.systemDialog';

/** Wrap whatever presents a picker, a share sheet or the like in this, or on iOS an open sheet covers it. */
export async function systemDialog<Answer>(present: () => Promise<Answer>): Promise<Answer> {
  DeviceEventEmitter.emit(EVENT, true);
  try {
    return await present();
  } finally {
    DeviceEventEmitter.emit(EVENT, false);
  }
}

export function watchSystemDialogs(listener: (open: boolean) => void): () => void {
  const subscription = DeviceEventEmitter.addListener(EVENT, listener);
  return () => subscription.remove();
}

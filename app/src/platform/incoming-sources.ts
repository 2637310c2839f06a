import { File } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import { coalesced } from '../data/pacing';
import type { PickedFile } from '../data/ports';
import { leaveForLater } from '../data/problem';

const isText = ({ shareType }: { shareType: string }): boolean => shareType === 'text' || shareType === 'url';

async function sharedFiles(): Promise<PickedFile[]> {
  return (await getResolvedSharedPayloadsAsync()).flatMap((payload) => {
    const { contentUri: source, contentMimeType, mimeType, originalName } = payload;
    if (isText(payload) || !source) return [];
    return {
      source,
      mime: contentMimeType ?? mimeType ?? '',
      bytes: new File(source).size,
      name: originalName ?? undefined,
    };
  });
}

/** The share sheet. What was shared waits in expo-sharing until it is cleared, also through a sign-in. */
export function watchIncoming(receive: (files: PickedFile[], text: string) => Promise<void>): () => void {
  const take = coalesced(async () => {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return;
    const text = payloads.filter(isText).map(({ value }) => value);
    try {
      // Resolving a shared URL would fetch it.
      await receive(payloads.every(isText) ? [] : await sharedFiles(), text.join('\n'));
    } finally {
      clearSharedPayloads();
    }
  });
  const look = (): void => void take().catch(leaveForLater);
  const subscriptions = [AppState.addEventListener('change', look), Linking.addEventListener('url', look)];
  look();
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}

import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** On plain HTTP, which has no clipboard API, expo-clipboard copies the older way. */
export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** Empty where the clipboard may not be read. */
export function readText(): Promise<string> {
  return getStringAsync().catch(() => '');
}

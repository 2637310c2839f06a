import { router } from 'expo-router';

/** A screen that was opened by its address has nothing behind it, so it leads Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

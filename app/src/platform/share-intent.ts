/** expo-sharing opens the app at `otayori://expo-sharing`, which is no screen: see incoming-sources.ts. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.includes('://expo-sharing')) return path;
  return initial ? '/' : null;
}

// Pinned to 1.4, which ships no types: loading 1.6 crashes Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(fileDescriptor: number): boolean;
  export function waitForLock(fileDescriptor: number): Promise<void>;
}

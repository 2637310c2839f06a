// Not `getRandomBytes`: in a development build it falls back to `Math.random`.
export { getRandomValues } from 'expo-crypto';

import { configure } from '@testing-library/react-native';
import { phone, removePhoneFiles } from './hardware';

declare const node: Pick<typeof globalThis, 'fetch' | 'AbortController' | 'TextDecoder'>;

const fetchUnlessFlying: typeof fetch = (...request) =>
  phone.airplaneMode ? Promise.reject(new TypeError('Network request failed')) : node.fetch(...request);
Object.assign(globalThis, node, { fetch: fetchUnlessFlying });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// A phone's Modal ignores the `aria-hidden` that is meant for browsers; the queries would take it to hide a sheet's own sheet.
jest.mock('../../src/ui/Overlay', () => ({ Overlay: ({ children }: { children: unknown }) => children }));

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
// With a cold cache, React Native's parts are compiled as a screen first asks for them.
configure({ asyncUtilTimeout: 60_000 });
afterAll(removePhoneFiles);
// The server, and the lists' own timers, change the screens whenever they will: no `act` can enclose that.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

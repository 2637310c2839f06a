import { configure } from '@testing-library/react-native';
import { phone, removePhoneFiles } from './hardware';

declare const node: Pick<typeof globalThis, 'fetch' | 'AbortController' | 'TextDecoder'>;

const fetchUnlessFlying: typeof fetch = (...request) =>
  phone.airplaneMode ? Promise.reject(new TypeError('Network request failed')) : node.fetch(...request);
Object.assign(globalThis, node, { fetch: fetchUnlessFlying });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// A real Modal is a window of its own, and hands no `aria-hidden` down to one that is opened from it.
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: ({ children }: { children: unknown }) => children,
}));

process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
configure({ asyncUtilTimeout: 20_000 });
afterAll(removePhoneFiles);
// The server, and the lists' own timers, change the screens whenever they will: no `act` can enclose that.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

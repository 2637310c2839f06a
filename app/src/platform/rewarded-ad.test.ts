import { beforeEach, expect, test, vi } from 'vitest';
import { showRewardedAd } from './rewarded-ad';

// A stand-in for AdMob's SDK, with the event names of its source. It shows how each ending is handled, and no more.
const sdk = vi.hoisted(() => ({
  linked: true,
  onLoad: '',
  onShow: [] as string[],
  request: [] as unknown[],
  shown: 0,
  destroyed: 0,
}));

vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  DeviceEventEmitter: { emit() {} },
  TurboModuleRegistry: { get: () => (sdk.linked ? {} : null) },
}));
vi.mock('react-native-google-mobile-ads', () => ({
  AdEventType: { CLOSED: 'closed', ERROR: 'error' },
  RewardedAdEventType: { LOADED: 'rewarded_loaded', EARNED_REWARD: 'rewarded_earned_reward' },
  AdsConsent: { gatherConsent: async () => ({ canRequestAds: true }) },
  MobileAds: () => ({ initialize: async () => [] }),
  RewardedAd: {
    createForAdRequest(...request: unknown[]) {
      const listeners = new Map<string, (error: Error) => void>();
      const emit = (type: string) => listeners.get(type)?.(new Error('No fill'));
      sdk.request = request;
      return {
        addAdEventListener: listeners.set.bind(listeners),
        load: () => emit(sdk.onLoad),
        async show() {
          sdk.shown++;
          sdk.onShow.forEach(emit);
        },
        destroy: () => sdk.destroyed++,
      };
    },
  },
}));

const view = { id: 'view', provider: 'admob' as const, seconds: 0, text: null, url: null, adUnitIds: { ios: 'unit' } };
const show = (signal = new AbortController().signal) => showRewardedAd(view, signal);

beforeEach(
  () =>
    void Object.assign(sdk, { linked: true, onLoad: 'rewarded_loaded', onShow: ['closed'], shown: 0, destroyed: 0 }),
);

test('an ad that is watched to the end carries the view’s id to the server’s callback', async () => {
  sdk.onShow = ['rewarded_earned_reward', 'closed'];
  expect(await show()).toBe(true);
  expect(sdk.request).toMatchObject(['unit', { serverSideVerificationOptions: { customData: 'view' } }]);
});

test('an ad that is closed early earns nothing', async () => {
  expect(await show()).toBe(false);
  expect(sdk.destroyed).toBe(1);
});

test('an ad that loads after the parent has cancelled is never shown', async () => {
  expect(await show(AbortSignal.abort())).toBe(false);
  expect(sdk.shown).toBe(0);
});

test('having no ad to show is a failure, not a cancellation', async () => {
  sdk.onLoad = 'error';
  await expect(show()).rejects.toThrow('No fill');
});

test('a build without AdMob says so', async () => {
  sdk.linked = false;
  await expect(show()).rejects.toThrow('This build has no AdMob');
});

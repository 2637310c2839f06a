import { Platform, TurboModuleRegistry } from 'react-native';
import type { AdView } from '../data/session/account';
import { systemDialog } from './system-dialog';

/** Shows one AdMob ad. True once it was watched to the end; rejects where none can be loaded. */
export async function showRewardedAd({ id, adUnitIds }: AdView, signal: AbortSignal): Promise<boolean> {
  const unitId = Platform.OS === 'ios' ? adUnitIds?.ios : adUnitIds?.android;
  if (!unitId) throw new Error('The server names no ad unit for this platform');
  // The SDK is linked only into builds that have an AdMob id; in any other, importing it would end the app.
  if (!TurboModuleRegistry.get('RNGoogleMobileAdsModule')) throw new Error('This build has no AdMob');
  const { AdEventType, AdsConsent, MobileAds, RewardedAd, RewardedAdEventType } = await import(
    'react-native-google-mobile-ads'
  );
  const consent = await systemDialog(() => AdsConsent.gatherConsent());
  if (!consent.canRequestAds) throw new Error('No consent to request ads');
  await MobileAds().initialize();

  const ad = RewardedAd.createForAdRequest(unitId, {
    requestNonPersonalizedAdsOnly: true,
    // AdMob hands the view's id to the server in its signed callback.
    serverSideVerificationOptions: { customData: id },
  });
  let earned = false;
  const ended: Promise<boolean> = new Promise<boolean>((resolve, reject) => {
    ad.addAdEventListener(RewardedAdEventType.LOADED, () =>
      signal.aborted ? resolve(false) : systemDialog(() => ad.show().then(() => ended)).catch(reject),
    );
    ad.addAdEventListener(RewardedAdEventType.EARNED_REWARD, () => {
      earned = true;
    });
    ad.addAdEventListener(AdEventType.CLOSED, () => resolve(earned));
    ad.addAdEventListener(AdEventType.ERROR, reject);
    ad.load();
  });
  return ended.finally(() => ad.destroy());
}

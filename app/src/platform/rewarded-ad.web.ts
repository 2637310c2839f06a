/** AdMob has no ads for the web, and importing its SDK blanks the page. */
export function showRewardedAd(): Promise<boolean> {
  return Promise.reject(new Error('AdMob does not run in a browser'));
}

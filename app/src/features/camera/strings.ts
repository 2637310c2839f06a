import { LIMITS } from '@otayori/core/limits';
import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  title: { en: 'Camera', ja: 'カメラ' },
  retakeTitle: { en: 'Retake page {{page}}', ja: '{{page}}ページ目を撮り直す' },
  preview: { en: 'Live preview', ja: 'カメラの映像' },
  shutter: { en: 'Shutter', ja: 'シャッター' },
  hint: { en: 'Fit the whole sheet in. A slant is fine.', ja: '紙の全体を入れてください。ななめでも大丈夫です。' },
  starting: { en: 'Starting the camera…', ja: 'カメラを起動しています…' },
  system: { en: 'The shutter opens this device’s camera.', ja: 'シャッターを押すと、端末のカメラが開きます。' },
  unavailable: { en: 'The camera could not be started', ja: 'カメラを起動できませんでした' },
  unavailableWhy: { en: 'Another app may be using it.', ja: 'ほかのアプリが使っているかもしれません。' },
  denied: { en: 'The camera is not allowed', ja: 'カメラが許可されていません' },
  deniedWhy: {
    en: 'Otayori needs the camera to photograph notices, and uses it for nothing else.',
    ja: 'おたよりを撮影するためにカメラが必要です。ほかのことには使いません。',
  },
  deniedInBrowser: {
    en: 'Allow it in this site’s settings, beside the browser’s address bar.',
    ja: 'ブラウザのアドレス欄の横にある、サイトの設定から許可してください。',
  },
  openSettings: { en: 'Open Settings', ja: '設定を開く' },

  nextShot: { en: 'The next photo is', ja: '次に撮るのは' },
  full: {
    en: `A notice can have ${LIMITS.photoPages} pages. The next photo starts a new one.`,
    ja: `1件は${LIMITS.photoPages}ページまでです。次の写真は新しいおたよりになります。`,
  },
  notices: { en: '{{count}} notices', one: '1 notice', ja: '{{count}}件' },
  pages: { en: '{{count}} pages', one: '1 page', ja: '{{count}}ページ' },
  earlier: { en: '+{{count}}', ja: '+{{count}}' },
  taken: { en: 'Photos taken', ja: '撮った写真' },
  removePage: { en: 'Remove this photo', ja: 'この写真を消す' },
  discard: { en: 'Discard these photos', ja: '撮った写真を破棄' },
  discardTitle: { en: 'Discard these photos?', ja: '撮った写真を破棄しますか？' },
  discardMessage: {
    en: '{{count}} photos have not been added yet.',
    one: '1 photo has not been added yet.',
    ja: 'まだ追加していない写真が{{count}}枚あります。',
  },
});

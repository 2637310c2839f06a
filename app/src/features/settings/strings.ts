import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  title: { en: 'Settings', ja: '設定' },

  reminders: { en: 'Reminders', ja: 'リマインダー' },
  leadTime: { en: 'Lead time', ja: '知らせる日' },
  lead0: { en: 'On the day', ja: '当日' },
  lead1: { en: '1 day before', ja: '前日' },
  lead2: { en: '2 days before', ja: '2日前' },
  hour: { en: 'Reminder hour', ja: '知らせる時刻' },
  ask: { en: 'Reminders are off on this device.', ja: 'リマインダーがオフです' },
  askAction: { en: 'Turn on', ja: 'オンにする' },
  blocked: {
    en: 'Reminders are blocked on this device.',
    ja: 'リマインダーが届きません',
  },
  needsHomeScreen: {
    en: 'For reminders, add Otayori to your Home Screen.',
    ja: 'ホーム画面に追加すると、リマインダーが届きます。',
  },
  needsHttps: { en: 'No reminders come over plain HTTP.', ja: 'HTTP接続ではリマインダーが届きません。' },
  unsupported: { en: 'This browser cannot show reminders.', ja: 'このブラウザにはリマインダーが届きません。' },
  how: { en: 'How to fix', ja: '直し方' },
  blockedHow: {
    en: 'Allow notifications for Otayori. In a browser, the switch is in the site’s settings, next to the address. In the app, it is in the phone’s Settings.',
    ja: 'おたよりの通知を許可してください。ブラウザではアドレス横のサイト設定から、アプリでは端末の設定から変えられます。',
  },
  blockedAction: { en: 'Allow notifications', ja: '通知を許可する' },
  needsHomeScreenHow: {
    en: '1. Tap “Get ready” below.\n2. Tap Safari’s Share button, then “Add to Home Screen”.\n3. Open Otayori from the Home Screen. You stay signed in.',
    ja: '1. 下の「準備する」を押します。\n2. Safariの共有ボタンから「ホーム画面に追加」を選びます。\n3. ホーム画面の「おたより」を開きます。サインインは引き継がれます。',
  },
  needsHomeScreenAction: { en: 'Get ready', ja: '準備する' },
  needsHttpsHow: {
    en: 'Browsers allow notifications only over HTTPS. Ask whoever runs the server to turn it on. Until then, a calendar feed puts every date into the calendar that you already use.',
    ja: 'ブラウザの通知にはHTTPSが必要です。サーバーの管理者にご相談ください。それまでは、カレンダー連携でふだんのカレンダーに予定を出せます。',
  },
  unsupportedHow: {
    en: 'Open Otayori in Chrome, Safari, Edge or Firefox. Or let a calendar feed put every date into the calendar that you already use.',
    ja: 'Chrome・Safari・Edge・Firefoxで開いてください。カレンダー連携で、ふだんのカレンダーに予定を出すこともできます。',
  },

  account: { en: 'Account', ja: 'アカウント' },
  name: { en: 'Your name', ja: 'あなたの呼び名' },
  recovery: { en: 'Recovery code', ja: '復元コード' },
  recoverySaved: { en: 'Saved', ja: '保存済み' },
  recoveryUnsaved: { en: 'Not saved yet', ja: 'まだ保存していません' },
  recoveryWhy: {
    en: 'If this device is lost or replaced, this code brings you back to your family. Keep it somewhere else, and to yourself.',
    ja: '端末をなくしたり替えたりしても、このコードで家族のところへ戻れます。この端末以外の場所に、人に見られないよう保管してください。',
  },
  recoveryReplaces: {
    en: 'A new code replaces the one that you saved.',
    ja: '新しく作ると、前のコードは使えなくなります。',
  },
  recoveryMake: { en: 'Show my code', ja: 'コードを表示' },
  recoveryRemake: { en: 'Make a new code', ja: '新しいコードを作る' },
  recoveryKept: { en: 'I have saved it', ja: '保存しました' },
  recoveryMessage: {
    en: 'Otayori recovery code: {{code}}\n{{server}}',
    ja: 'おたよりの復元コード：{{code}}\n{{server}}',
  },

  devices: { en: 'Devices', ja: '端末' },
  devicesDetail: { en: 'Use Otayori on another phone or computer', ja: 'ほかのスマホやパソコンでも使う' },
  unnamedDevice: { en: 'Device', ja: '名前のない端末' },
  thisDevice: { en: 'This device', ja: 'この端末' },
  lastSeen: { en: 'Last used {{moment}}', ja: '最終利用 {{moment}}' },
  revoke: { en: 'Remove', ja: '解除' },
  revokeNamed: { en: 'Remove {{name}}', ja: '{{name}}を解除' },
  revokeTitle: { en: 'Remove {{name}}?', ja: '{{name}}を解除しますか？' },
  revokeMessage: {
    en: 'It is signed out at once, and can come back only with a new link or your recovery code.',
    ja: 'すぐにサインアウトされます。もう一度使うには、新しいリンクか復元コードが必要です。',
  },
  link: { en: 'Link a device', ja: '端末を追加' },
  linkHint: {
    en: 'Scan this with your other device, or enter the code on its sign-in screen. It works once, until {{moment}}. It signs in as you, so invite others from Family instead.',
    ja: 'もう1台で読み取るか、サインイン画面でコードを入力します。{{moment}}まで、1回だけ使えます。あなた本人として入るコードなので、家族には招待コードを送ってください。',
  },
  copyLink: { en: 'Copy link', ja: 'リンクをコピー' },

  data: { en: 'Your family’s data', ja: '家族のデータ' },
  feeds: { en: 'Calendar feeds', ja: 'カレンダー連携' },
  feedsDetail: { en: 'Show dates in Google or Apple Calendar', ja: 'GoogleやiPhoneのカレンダーに表示' },
  feedsEmpty: { en: 'No feeds yet', ja: '連携はまだありません' },
  feedsHint: {
    en: 'A feed is a secret address that your calendar app subscribes to. Whoever has it can see the dates.',
    ja: '専用のURLをカレンダーアプリに登録すると、予定が自動で反映されます。URLを知っている人はだれでも予定を見られます。',
  },
  feedMake: { en: 'Make a feed', ja: 'URLを作る' },
  feedWhose: { en: 'Whose dates?', ja: 'だれの予定にしますか？' },
  feedFamily: { en: 'The whole family', ja: '家族みんな' },
  feedSubscribe: { en: 'Subscribe', ja: 'カレンダーに登録' },
  feedCopy: { en: 'Copy address', ja: 'URLをコピー' },
  feedRevoke: { en: 'Revoke', ja: '無効にする' },
  feedRevokeTitle: { en: 'Revoke this feed?', ja: 'このURLを無効にしますか？' },
  feedRevokeMessage: {
    en: 'Calendars that subscribe to it get no more dates.',
    ja: '登録しているカレンダーに、予定が届かなくなります。',
  },
  export: { en: 'Export everything', ja: 'すべて書き出す' },
  exportDetail: { en: 'A ZIP of the originals, the data and the calendar', ja: '原本・データ・カレンダーをZIPで保存' },
  exporting: { en: 'Preparing…', ja: '準備しています…' },

  about: { en: 'About', ja: 'このアプリについて' },
  appearance: { en: 'Appearance and language', ja: '表示と言語' },
  appearanceDetail: { en: 'They follow your device’s settings.', ja: '端末の設定に合わせます。' },
  server: { en: 'Server', ja: 'サーバー' },
  engine: { en: 'Reading engine', ja: '読み取りエンジン' },
  ppocr: { en: 'PP-OCRv6', ja: 'PP-OCRv6' },
  tesseract: {
    en: 'Tesseract (built in). It misreads more than PP-OCRv6, which the server uses once it has the model.',
    ja: 'Tesseract（内蔵）。PP-OCRv6より読み間違いが多めです。サーバーにモデルが入ると切り替わります。',
  },
  insecure: { en: 'This connection is plain HTTP', ja: 'HTTPで接続しています' },
  insecureDetail: {
    en: 'Starting offline, notifications and the live camera need HTTPS.',
    ja: 'オフラインでの起動、通知、アプリ内カメラにはHTTPSが必要です。',
  },

  signOut: { en: 'Sign out', ja: 'サインアウト' },
  signOutMessage: {
    en: 'Your family’s data is removed from this device. Should it remember you?',
    ja: 'この端末から家族のデータを消します。あなたのことを覚えておきますか？',
  },
  remember: { en: 'Sign out and remember me', ja: '覚えたままサインアウト' },
  rememberDetail: { en: 'One tap on Sign in brings you back.', ja: '次回はボタンひとつで戻れます。' },
  forget: { en: 'Sign out and forget this device', ja: 'この端末を解除してサインアウト' },
  forgetDetail: { en: 'For a shared device, or one that you give away.', ja: '共用の端末や、手放す端末に。' },
  forgetMessage: {
    en: 'To come back you will need your recovery code, or another device that is signed in.',
    ja: '戻るには、復元コードか、サインイン中の別の端末が必要です。',
  },
  forgetConfirm: { en: 'Forget this device', ja: '解除する' },
  deleteAccount: { en: 'Delete account', ja: 'アカウントを削除' },
  deleteTitle: { en: 'Delete your account?', ja: 'アカウントを削除しますか？' },
  deleteMessage: {
    en: 'This cannot be undone. The family’s notices stay with the other members.',
    ja: '元には戻せません。おたよりは、ほかのメンバーのもとに残ります。',
  },
  deleteLast: {
    en: 'This cannot be undone. You are the last member, so the family and all its notices are deleted too.',
    ja: '元には戻せません。あなたが最後のメンバーのため、家族とすべてのおたよりも削除されます。',
  },
  deleteAlone: { en: 'This cannot be undone.', ja: '元には戻せません。' },
});

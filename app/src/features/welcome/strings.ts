import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  promise: {
    en: 'Photograph a school notice. Its dates, things to bring and deadlines reach the whole family.',
    ja: '園や学校のプリントを、撮るだけ。\n予定も持ち物も、家族みんなに。',
  },
  signIn: { en: 'Sign in', ja: 'はじめる' },
  noPassword: { en: 'No e-mail address or password is needed.', ja: 'メールアドレスもパスワードも要りません。' },
  revoked: {
    en: 'This device was removed from your account. A recovery code or a link brings you back.',
    ja: 'この端末はアカウントから解除されました。復元コードか端末の追加で戻れます。',
  },
  removed: {
    en: 'You are no longer in your family, and its data was removed from this device.',
    ja: '家族のメンバーではなくなったため、この端末からデータを消しました。',
  },

  recover: { en: 'Use a recovery code', ja: '復元コードで戻る' },
  recoverField: { en: 'Recovery code', ja: '復元コード' },
  recoverHint: { en: 'The code that you saved on your earlier device.', ja: '前の端末で保存したコードです。' },
  link: { en: 'Link from another device', ja: 'ほかの端末とつなぐ' },
  linkField: { en: 'Link code', ja: '端末追加のコード' },
  linkHint: {
    en: 'On the device that is signed in, open Settings, Devices, Link a device.',
    ja: 'サインイン中の端末で、設定 → 端末 → 端末を追加 を開いてください。',
  },
  proceed: { en: 'Continue', ja: '進む' },
  server: { en: 'Server address', ja: 'サーバーのアドレス' },
  serverNamed: { en: 'Server: {{address}}', ja: 'サーバー：{{address}}' },
  serverHint: {
    en: 'The address of your family’s Otayori server. An invitation link has it too.',
    ja: '家族が使っているサーバーのアドレスです。招待リンクを貼り付けてもかまいません。',
  },

  setup: { en: 'Family Setup', ja: '家族の設定' },
  setupHint: {
    en: 'Notices belong to a family. Start one, or join the one that invited you.',
    ja: 'おたよりは家族ごとにまとめます。はじめてなら新しくつくり、招待されていればコードで参加してください。',
  },
  newFamily: { en: 'New family', ja: '新しくつくる' },
  haveCode: { en: 'I have a code', ja: '招待されている' },
  yourName: { en: 'Your name', ja: 'あなたの呼び名' },
  yourNameExample: { en: 'e.g. Mum, Ken, Grandma', ja: '例：ママ、けん、ばあば' },
  yourNameHint: { en: 'The family sees it on what you tick.', ja: 'チェックしたときのハンコになります。' },
  familyName: { en: 'Family name', ja: '家族の名前' },
  familyNameExample: { en: 'e.g. The Tanakas', ja: '例：田中家' },
  inviteCode: { en: 'Invite code', ja: '招待コード' },
  inviteCodeHint: { en: 'A member finds it under Family.', ja: 'メンバーの「家族」画面に出ています。' },
  codeLength: { en: 'The code has {{length}} characters.', ja: 'コードは{{length}}文字です。' },
  create: { en: 'Create family', ja: '家族をつくる' },
  join: { en: 'Join with code', ja: 'コードで参加' },

  invitation: { en: 'You are invited', ja: '家族への招待' },
  invitationHint: {
    en: 'Join, and your family’s notices appear on this device too.',
    ja: '参加すると、家族のおたよりをこの端末でも見られます。',
  },
  linkTitle: { en: 'Link this device', ja: 'この端末を追加' },
  linkMessage: {
    en: 'This device will sign in as whoever made the link.',
    ja: 'リンクを作った本人として、この端末でサインインします。',
  },
  linkReplaces: {
    en: 'This device is already in a family. Going on replaces that sign-in, so save its recovery code first.',
    ja: 'この端末はすでに家族に参加しています。進むといまのサインインは置き換わるので、先に復元コードを保存してください。',
  },
  notNow: { en: 'Not now', ja: 'いまはやめる' },
});

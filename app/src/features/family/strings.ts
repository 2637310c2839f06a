import { defineStrings } from '../../i18n/strings';

export const t = defineStrings({
  members: { en: 'Members', ja: 'メンバー' },
  memberCount: { en: '{{count}} of {{most}}', ja: '{{count}} / {{most}}人' },
  unnamed: { en: 'Member', ja: '名前なし' },
  owner: { en: 'Owner', ja: 'オーナー' },
  you: { en: 'You', ja: '自分' },
  remove: { en: 'Remove', ja: '外す' },
  removeNamed: { en: 'Remove {{name}}', ja: '{{name}}を外す' },
  removeTitle: { en: 'Remove {{name}}?', ja: '{{name}}を家族から外しますか？' },
  removeMessage: {
    en: 'They lose the family’s notices at once, and the invite code changes.',
    ja: 'すぐにおたよりを見られなくなり、招待コードも新しくなります。',
  },

  invite: { en: 'Invite code', ja: '招待コード' },
  inviteHint: {
    en: 'Valid until {{moment}}. Send the link, or let them scan the QR code.',
    ja: '{{moment}}まで有効です。リンクを送るか、QRコードを読み取ってもらいましょう。',
  },
  inviteMessage: {
    en: 'Join “{{family}}” on Otayori to share our school notices.\n{{link}}\nCode: {{code}}',
    ja: '「{{family}}」のおたよりを一緒に見ませんか？\n{{link}}\n招待コード：{{code}}',
  },
  expiredForOwner: {
    en: 'This code has expired. Make a new one.',
    ja: '有効期限が切れました。新しいコードを作ってください。',
  },
  expired: {
    en: 'This code has expired. The owner can make a new one.',
    ja: '有効期限が切れました。オーナーが新しいコードを作れます。',
  },
  full: {
    en: 'The family has {{most}} members, so nobody else can join.',
    ja: 'メンバーが{{most}}人に達したため、これ以上は参加できません。',
  },
  copyLink: { en: 'Copy link', ja: 'リンクをコピー' },
  sendLink: { en: 'Send link', ja: 'リンクを送る' },
  showQr: { en: 'Show QR code', ja: 'QRコードを表示' },
  qr: { en: 'QR code', ja: 'QRコード' },
  forBrowser: { en: 'For a browser', ja: 'ブラウザで開く' },
  forApp: { en: 'For the app', ja: 'アプリで開く' },
  newCode: { en: 'Regenerate code', ja: 'コードを作り直す' },
  newCodeHint: { en: 'The old code and its links stop working.', ja: 'いまのコードとリンクは使えなくなります。' },

  about: { en: 'This family', ja: 'この家族' },
  name: { en: 'Family name', ja: '家族の名前' },
  timeZone: { en: 'Time zone', ja: 'タイムゾーン' },
  useZone: { en: 'Use {{zone}}', ja: '{{zone}}にする' },
  leave: { en: 'Leave family', ja: '家族から抜ける' },
  leaveTitle: { en: 'Leave “{{name}}”?', ja: '「{{name}}」から抜けますか？' },
  leaveMessage: {
    en: 'The notices stay with the others, and are removed from your devices.',
    ja: 'おたよりは家族のもとに残り、あなたの端末からは消えます。',
  },
  leaveAsOwner: {
    en: 'The longest-standing member becomes the owner.',
    ja: 'いちばん長くいるメンバーがオーナーになります。',
  },
  leaveConfirm: { en: 'Leave', ja: '抜ける' },
  leaveLast: {
    en: 'You are the last member. Leaving deletes the family and all its notices for good. Settings can export them first.',
    ja: 'あなたが最後のメンバーです。抜けると、家族とすべてのおたよりが完全に削除されます。必要なら、先に設定から書き出してください。',
  },
  leaveLastConfirm: { en: 'Leave and delete', ja: '抜けて削除する' },

  unsentTitle: { en: 'Some changes have not been sent', ja: 'まだ送信されていない変更があります' },
  unsentMessage: {
    en: 'They will be lost if you go on now. To keep them, try again once you are online.',
    ja: 'このまま進むと失われます。残すには、オンラインになってからやり直してください。',
  },
  unsentConfirm: { en: 'Discard and go on', ja: '破棄して進む' },
});

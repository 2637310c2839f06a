import { LIMITS } from '@otayori/core/limits';
import type { FailureCode } from '@otayori/core/wire/rows';
import type { ProblemCode } from '../data/problem';
import { defineStrings } from './strings';

export type WordedCode = ProblemCode | FailureCode;

const megabytes = (bytes: number): number => bytes / 2 ** 20;
const [pdfSize, imageSize] = [megabytes(LIMITS.pdfBytes), megabytes(LIMITS.imageBytes)];

const PROBLEMS: Record<WordedCode, { en: string; ja: string }> = {
  OFFLINE: {
    en: 'The server cannot be reached. Check your connection.',
    ja: 'サーバーにつながりません。通信状況を確認してください。',
  },
  DEVICE_FULL: {
    en: 'This device has no room left. Free some space and try again.',
    ja: '端末の空き容量が足りません。空きを作ってからもう一度お試しください。',
  },
  UNSENT_CHANGES: { en: 'Some changes have not been sent yet.', ja: 'まだ送信されていない変更があります。' },
  SERVER_ADDRESS: {
    en: 'No Otayori server answers at this address.',
    ja: 'このアドレスに、おたよりのサーバーが見つかりません。',
  },
  INSECURE_ADDRESS: {
    en: 'Outside your home network the address must start with https://.',
    ja: '自宅のネットワーク以外では、https:// で始まるアドレスが必要です。',
  },
  INVALID_INPUT: {
    en: 'The server did not accept this. Check what you entered.',
    ja: '受け付けられませんでした。入力内容を確認してください。',
  },
  UNAUTHENTICATED: { en: 'Please sign in again.', ja: 'もう一度サインインしてください。' },
  DEVICE_REVOKED: { en: 'This device was removed from your account.', ja: 'この端末はアカウントから解除されました。' },
  SIGN_UP_CLOSED: {
    en: 'This server takes no new families. Ask whoever runs it.',
    ja: 'このサーバーは新規登録を受け付けていません。管理者にご確認ください。',
  },
  RATE_LIMITED: {
    en: 'Too many tries. Wait a little and try again.',
    ja: '操作が続いたため、少し待ってからお試しください。',
  },
  INTERNAL: { en: 'Something went wrong. Please try again.', ja: 'うまくいきませんでした。もう一度お試しください。' },
  UNAVAILABLE: {
    en: 'The server is busy. Try again in a moment.',
    ja: 'サーバーが混み合っています。少し待ってからお試しください。',
  },
  DISK_FULL: {
    en: 'The server has no room left. Tell whoever runs it.',
    ja: 'サーバーの空き容量がありません。管理者にお知らせください。',
  },

  NO_FAMILY: { en: 'You are no longer in this family.', ja: 'この家族のメンバーではなくなりました。' },
  OWNER_ONLY: { en: 'Only the family’s owner can do this.', ja: 'この操作ができるのは家族のオーナーだけです。' },
  CODE_UNKNOWN: {
    en: 'That code was not found. Check it and try again.',
    ja: 'コードが見つかりません。もう一度お確かめください。',
  },
  CODE_EXPIRED: { en: 'Code expired', ja: 'コードの有効期限が切れています' },
  FAMILY_FULL: { en: 'Family is full', ja: '家族の人数が上限に達しています' },
  ALREADY_IN_FAMILY: {
    en: 'You are already in a family. Leave it first to join another.',
    ja: 'すでに家族に参加しています。別の家族に入るには、先に今の家族から抜けてください。',
  },
  LAST_MEMBER: {
    en: 'You are the last member, so leaving deletes the family.',
    ja: '最後のメンバーのため、抜けると家族のデータが削除されます。',
  },

  NOT_FOUND: { en: 'This no longer exists.', ja: '見つかりません。すでに削除された可能性があります。' },
  LINK_INVALID: {
    en: 'This link has expired. Please try again.',
    ja: 'リンクの有効期限が切れました。もう一度お試しください。',
  },
  DELETED: { en: 'It has been deleted.', ja: 'すでに削除されています。' },
  WRONG_STATE: {
    en: 'It changed in the meantime. Please look at it again.',
    ja: '状態が変わったようです。もう一度ご確認ください。',
  },
  NAME_TAKEN: { en: 'That name is already in use.', ja: 'その名前はすでに使われています。' },
  ID_TAKEN: {
    en: 'It could not be saved. Please add it again.',
    ja: '保存できませんでした。もう一度追加してください。',
  },
  LIMIT_REACHED: {
    en: 'No more can be added. Delete one that you no longer need.',
    ja: 'これ以上は追加できません。不要なものを削除してください。',
  },
  PUSH_HOST_REFUSED: {
    en: 'This server cannot send notifications to this browser.',
    ja: 'このサーバーからは、このブラウザに通知を送れません。',
  },

  AD_REQUIRED: {
    en: 'Today’s free notices are used up. Watch an ad to add another.',
    ja: '今日の無料分を使い切りました。広告を見ると追加できます。',
  },
  AD_INVALID: {
    en: 'The ad could not be verified. Try again later.',
    ja: '広告の視聴を確認できませんでした。しばらくしてからお試しください。',
  },
  AD_NOT_FINISHED: { en: 'The ad has not finished yet.', ja: '広告がまだ終わっていません。' },

  FILE_TYPE: {
    en: 'This kind of file cannot be read. Use a JPEG, PNG, HEIC or PDF.',
    ja: 'この種類のファイルは読み取れません。JPEG・PNG・HEIC・PDFをお使いください。',
  },
  FILE_TOO_LARGE: {
    en: `This file is too large. A PDF can be up to ${pdfSize} MB, and an image up to ${imageSize} MB and ${LIMITS.imagePixels / 1e6} megapixels.`,
    ja: `ファイルが大きすぎます。PDFは${pdfSize}MBまで、画像は${imageSize}MB・${LIMITS.imagePixels / 1e8}億画素までです。`,
  },
  BODY_TOO_LARGE: {
    en: 'This is too long to send. Please shorten it.',
    ja: '内容が長すぎて送れません。短くしてください。',
  },
  QUOTA_EXCEEDED: {
    en: 'Your family’s storage is full. Delete notices that you no longer need, then empty Trash.',
    ja: '家族の保存容量がいっぱいです。不要なおたよりを削除し、ごみ箱を空にしてください。',
  },
  TOO_MANY_PAGES: {
    en: `Too many pages. A notice can have up to ${LIMITS.pdfPages} PDF pages or ${LIMITS.photoPages} photos.`,
    ja: `ページが多すぎます。PDFは${LIMITS.pdfPages}ページまで、写真は${LIMITS.photoPages}枚までです。`,
  },
  PDF_PASSWORD: {
    en: 'This PDF needs a password. Open it and add a screenshot instead.',
    ja: 'このPDFにはパスワードがかかっています。開いた画面のスクリーンショットを追加してください。',
  },
  FILE_UNREADABLE: {
    en: 'This file is damaged, empty, or not an image or a PDF.',
    ja: 'ファイルが壊れているか、空か、画像・PDFではありません。',
  },
  UPLOAD: { en: 'The upload failed.', ja: 'アップロードできませんでした。' },
  TIMEOUT: { en: 'Reading took too long.', ja: '読み取りに時間がかかりすぎました。' },
  READING: { en: 'This notice could not be read.', ja: 'おたよりを読み取れませんでした。' },
  NO_TEXT: {
    en: 'No text could be read. The photo may be blurred or empty; please retake it.',
    ja: '文字を読み取れませんでした。ピンぼけか白紙のようです。撮り直してください。',
  },
};

/** A sentence for every code that the server, the reader or the device can give. */
export const problemText: (code: WordedCode) => string = defineStrings(PROBLEMS);

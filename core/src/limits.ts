const MB = 2 ** 20;

/** Every limit that a user can meet. docs/limits.md states them for people. */
export const LIMITS = {
  imageBytes: 30 * MB,
  imagePixels: 100_000_000,
  imageSide: 65_535,
  pdfBytes: 20 * MB,
  pdfPages: 30,
  textBytes: 100_000,
  textLines: 2000,
  photoPages: 10,
  cleanPageSide: 2400,
  batchSheets: 50,
  familyName: 40,
  displayName: 40,
  deviceName: 80,
  noticeTitle: 120,
  issuer: 120,
  itemTitle: 200,
  itemNote: 1000,
  itemsPerNotice: 500,
  paperlessItems: 5000,
  amountYen: 99_999_999,
  tagName: 30,
  tags: 200,
  childName: 30,
  children: 12,
  placesPerChild: 20,
  members: 8,
  inviteCodeLength: 8,
  inviteDays: 7,
  freeNoticesPerDay: 3,
  trashDays: 30,
  searchQueryMin: 2,
  searchQueryMax: 100,
  credentialMin: 32,
  credentialMax: 256,
  readingSeconds: 120,
  readingAttempts: 3,
  uploadRetries: 3,
} as const;

/** The most bytes that a file of this media type may have. */
export function byteLimitOf(mime: string): number {
  if (mime === 'application/pdf') return LIMITS.pdfBytes;
  return mime.startsWith('text/') ? LIMITS.textBytes : LIMITS.imageBytes;
}

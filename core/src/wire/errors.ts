import * as z from 'zod';

/** Every error code of the API, with its HTTP status. The app words each code in the user's language. */
export const ERROR_STATUS = {
  INVALID_INPUT: 400,
  UNAUTHENTICATED: 401,
  DEVICE_REVOKED: 401,
  AD_REQUIRED: 402,
  NO_FAMILY: 403,
  OWNER_ONLY: 403,
  SIGN_UP_CLOSED: 403,
  LINK_INVALID: 403,
  AD_INVALID: 403,
  NOT_FOUND: 404,
  CODE_UNKNOWN: 404,
  FAMILY_FULL: 409,
  ALREADY_IN_FAMILY: 409,
  LAST_MEMBER: 409,
  DELETED: 409,
  WRONG_STATE: 409,
  NAME_TAKEN: 409,
  ID_TAKEN: 409,
  LIMIT_REACHED: 409,
  AD_NOT_FINISHED: 409,
  CODE_EXPIRED: 410,
  FILE_TOO_LARGE: 413,
  BODY_TOO_LARGE: 413,
  QUOTA_EXCEEDED: 413,
  TOO_MANY_PAGES: 422,
  PDF_PASSWORD: 422,
  FILE_UNREADABLE: 422,
  PUSH_HOST_REFUSED: 422,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
  DISK_FULL: 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const ApiError = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as [ErrorCode, ...ErrorCode[]]),
  message: z.string(),
});
export type ApiError = z.infer<typeof ApiError>;

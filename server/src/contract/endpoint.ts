import type { ErrorCode } from '@otayori/core/wire/errors';
import { Id } from '@otayori/core/wire/values';
import * as z from 'zod';

/**
 * Who may call a route.
 * - `anyone`: needs no token; whatever proves the caller's right is the route's own business.
 * - `user`: a signed-in device.
 * - `member`: a signed-in device whose user is in a family.
 * - `link`: a member's device, named by the signed `token` in a URL that is good for this one path.
 */
export type Access = 'anyone' | 'user' | 'member' | 'link';

export interface Endpoint {
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON body, or `bytes` where the handler reads a file. */
  body?: z.ZodType | 'bytes';
  /** The JSON answer, or the media types of any other. */
  answer: z.ZodType | readonly string[];
  /** Besides those that its access and its input bring. */
  errors?: readonly ErrorCode[];
}

/** By method and path, as `PATCH /items/:id`. */
export type Endpoints = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Endpoint>;

export const ById = z.object({ id: Id });
export const Done = z.object({});

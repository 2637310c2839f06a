import type { Context } from 'hono';
import type * as z from 'zod';
import type { Contract } from '../contract/endpoints';
import type { Caller, Membership } from '../devices/caller';
import type { Services } from '../services';

interface Scopes {
  anyone: Services;
  user: Caller;
  member: Membership;
  link: Membership;
}

type Parsed<Of, Key extends string> = Of extends Record<Key, z.ZodType> ? z.output<Of[Key]> : undefined;

type Answer<Schema> = Schema extends z.ZodType ? z.input<Schema> : Response;

interface Call<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  http: Context;
}

/** A handler runs only once its caller has the declared access and its input has the declared shape. */
export type Routes = {
  [Route in keyof Contract]: (
    scope: Scopes[Contract[Route]['access']],
    call: Call<Parsed<Contract[Route], 'params'>, Parsed<Contract[Route], 'query'>, Parsed<Contract[Route], 'body'>>,
  ) => Promise<Answer<Contract[Route]['answer']>>;
};

/** Answers `{}` once the work is done. */
export async function done(work: Promise<unknown>): Promise<Record<string, never>> {
  await work;
  return {};
}

import type { Hono } from 'hono';
import type * as z from 'zod';
import type { Contract } from './contract/endpoints';

// Made from the contract alone, so that checking the app's types never loads the server's.

type PathOf<Route> = Route extends `${string} ${infer Path}` ? Path : never;
type Part<Of, Key extends string, Name extends string> =
  Of extends Record<Key, z.ZodType> ? Record<Name, z.input<Of[Key]>> : unknown;

interface Call<Of extends { answer: unknown }> {
  input: object & Part<Of, 'params', 'param'> & Part<Of, 'query', 'query'> & Part<Of, 'body', 'json'>;
  output: Of['answer'] extends z.ZodType ? z.output<Of['answer']> : unknown;
  outputFormat: Of['answer'] extends z.ZodType ? 'json' : 'body';
  status: 200;
}

type Schema = {
  [Path in PathOf<keyof Contract>]: {
    [Route in keyof Contract as Route extends `${infer Method} ${Path}` ? `$${Lowercase<Method>}` : never]: Call<
      Contract[Route]
    >;
  };
};

/** For `hc<Api>(origin + '/api')`. A refusal's body is an `ApiError`. */
export type Api = Hono<object, Schema>;

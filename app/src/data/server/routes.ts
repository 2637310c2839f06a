import type { Api } from '@otayori/server/api-type';
import type { ExtractSchema } from 'hono/types';

type Schema = ExtractSchema<Api>;
type MethodOf<Key> = Key extends `$${infer Method}` ? Uppercase<Method> : never;

/** Every route of the server, as `PATCH /items/:id`. */
export type Route = { [Path in keyof Schema & string]: `${MethodOf<keyof Schema[Path]>} ${Path}` }[keyof Schema &
  string];

type PartOf<Name, Part extends string> = Name extends `${infer Method} ${infer Path extends keyof Schema & string}`
  ? Schema[Path] extends Record<`$${Lowercase<Method>}`, Record<Part, infer Value>>
    ? Value
    : never
  : never;

export type InputOf<Name extends Route> =
  object extends PartOf<Name, 'input'> ? [] | [PartOf<Name, 'input'>] : [PartOf<Name, 'input'>];
export type AnswerOf<Name extends Route> = PartOf<Name, 'output'>;

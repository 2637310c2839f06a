import { randomBytes, randomUUID } from 'node:crypto';
import type { User } from '@otayori/core/wire/account';
import type { Changes, Family } from '@otayori/core/wire/rows';
import type { NoticeDetail } from '../src/contract/notices';

// People who use the API over HTTP, as a device does.

// biome-ignore lint/suspicious/noExplicitAny: tests look freely into whatever the server answered
type Json = any;

export interface Answer {
  status: number;
  headers: Headers;
  body: Json;
  /** The error's code, or undefined. */
  code: string | undefined;
}

interface Server {
  url: string;
}

export const newCredential = (): string => randomBytes(32).toString('base64url');

/** `route` is a method and a path, with or without `/api`. Bytes go as they are, and anything else as JSON. */
export async function call(
  server: Server,
  route: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Answer> {
  const [method, path = ''] = route.split(' ');
  const json = body !== undefined && !(body instanceof Uint8Array);
  const response = await fetch(new URL(/^(\/api|http)/.test(path) ? path : `/api${path}`, server.url), {
    method,
    headers: { ...(json && { 'content-type': 'application/json' }), ...headers },
    body: json ? JSON.stringify(body) : (body as Uint8Array<ArrayBuffer> | undefined),
  });
  const type = response.headers.get('content-type') ?? '';
  const answer = await (type.includes('json')
    ? response.json()
    : response.arrayBuffer().then((bytes) => Buffer.from(bytes)));
  return {
    status: response.status,
    headers: response.headers,
    body: answer,
    code: response.ok ? undefined : (answer as Json).code,
  };
}

export class Person {
  token = '';
  user = {} as User;
  family = {} as Family;

  constructor(
    readonly server: Server,
    readonly sub = newCredential(),
  ) {}

  async signIn(device: object = {}): Promise<this> {
    return Object.assign(this, await this.ok('POST /auth/signin', { sub: this.sub, ...device }));
  }

  call(route: string, body?: unknown): Promise<Answer> {
    return call(this.server, route, body, { authorization: `Bearer ${this.token}` });
  }

  /** The answer's body. Signs in again where the test has moved the clock past the token's end. */
  async ok(route: string, body?: unknown): Promise<Json> {
    const answer = await this.answer(route, body);
    if (answer.code) throw new Error(`${route} answered ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** The error's code, or undefined where the call succeeded. */
  async refusal(route: string, body?: unknown): Promise<string | undefined> {
    return (await this.answer(route, body)).code;
  }

  private async answer(route: string, body?: unknown): Promise<Answer> {
    const answer = await this.call(route, body);
    return answer.code === 'UNAUTHENTICATED' && route !== 'POST /auth/signin'
      ? (await this.signIn()).call(route, body)
      : answer;
  }

  /** Registers a notice, and uploads nothing yet. */
  async register(files: Uint8Array[], fields: object = {}): Promise<{ id: string; urls: string[] }> {
    const planned = files.map(({ length }) => ({ mime: 'image/jpeg', bytes: length }));
    const { notice, uploads } = await this.ok('POST /notices', {
      id: randomUUID(),
      sourceType: 'photo',
      files: planned,
      ...fields,
    });
    return { id: notice.id, urls: uploads.map(({ url }: { url: string }) => url) };
  }

  /** Waits until no reading of the notice is under way. */
  async read(id: string): Promise<NoticeDetail> {
    for (;;) {
      const notice = await this.ok(`GET /notices/${id}`);
      if (notice.status !== 'processing' && !notice.rereading) return notice;
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  }

  async addNotice(file: Uint8Array, fields: object = {}): Promise<NoticeDetail> {
    const { id, urls } = await this.register([file], fields);
    await this.ok(`PUT ${urls[0]}`, file);
    return this.read(id);
  }

  pull(since = ''): Promise<Changes> {
    return this.ok(`GET /notices?since=${since}`);
  }

  async invite(device: object = {}): Promise<Person> {
    const member = await new Person(this.server).signIn(device);
    const code = (await this.pull()).family?.inviteCode;
    member.family = await member.ok('POST /families/join', { code });
    return member;
  }

  /** The same user on another device. */
  async linkDevice(): Promise<Person> {
    const { code } = await this.ok('POST /me/device-links');
    const other = new Person(this.server);
    return Object.assign(other, { family: this.family }, await other.ok('POST /auth/link', { sub: other.sub, code }));
  }

  /** `heard` grows with the live channel's events, and `ended` resolves when the server closes it. */
  async listen(): Promise<{ heard: string[]; ended: Promise<void> }> {
    const response = await fetch(`${this.server.url}/api/live`, { headers: { authorization: `Bearer ${this.token}` } });
    if (!response.ok || !response.body) throw new Error(`The live channel answered ${response.status}`);
    const heard: string[] = [];
    const write = (text: string): void =>
      void heard.push(...text.split('\n\n').filter((event) => event.startsWith('event')));
    const ended = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeTo(new WritableStream({ write }))
      .catch(() => {});
    return { heard, ended };
  }
}

export async function newFamily(server: Server, fields: object = {}): Promise<Person> {
  const owner = await new Person(server).signIn();
  owner.family = await owner.ok('POST /families', { name: 'Tanaka-ke', ...fields });
  return owner;
}

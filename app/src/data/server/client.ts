import { codeOf } from '../problem';
import type { AnswerOf, InputOf, Route } from './routes';
import { jsonRequest, type Reader, readJson, type Transport } from './transport';

export interface Access {
  address(): string;
  token(): string | undefined;
  /** Signs in again with the device's credential. */
  renew(): Promise<void>;
}

interface Input {
  param?: Record<string, string>;
  query?: Record<string, string>;
  json?: object;
}

type Body = object | (() => object) | undefined;

/** Calls the API as the signed-in user, renewing the token unnoticed when its hour is up. */
export class Client {
  private readonly transport: Transport;
  private readonly access: Access;

  constructor(transport: Transport, access: Access) {
    this.transport = transport;
    this.access = access;
  }

  /** The server's signed URLs may be relative. */
  absolute(url: string): string {
    return url.startsWith('/') ? this.access.address() + url : url;
  }

  call<Name extends Route>(route: Name, ...[input]: InputOf<Name>): Promise<AnswerOf<Name>> {
    const { param = {}, query, json }: Input = input ?? {};
    const [method = '', pattern = ''] = route.split(' ');
    const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(param[name] ?? ''));
    return this.request(method, query ? `${path}?${new URLSearchParams(query)}` : path, json, readJson<AnswerOf<Name>>);
  }

  async request<Result>(method: string, path: string, body: Body, read: Reader<Result>): Promise<Result> {
    const { access, transport } = this;
    const attempt = (): Promise<Result> =>
      transport.send(
        `${access.address()}/api${path}`,
        jsonRequest(method, typeof body === 'function' ? body() : body, access.token()),
        read,
      );
    const token = access.token();
    try {
      return await attempt();
    } catch (error) {
      if (!['UNAUTHENTICATED', 'DEVICE_REVOKED'].includes(codeOf(error))) throw error;
      if (access.token() === token) await access.renew();
      return attempt();
    }
  }
}

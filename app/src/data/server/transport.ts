import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Watchdog, watchdog } from '../pacing';
import type { Answer, Platform } from '../ports';
import { Problem } from '../problem';

const ANSWER_MS = 10_000;
const BODY_MS = 60_000;

export type Reader<Result> = (response: Response, dog: Watchdog) => Promise<Result>;

function errorIn(body: string): Partial<Problem> | null {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

/** An answer without one of the API's codes came from a proxy or a Wi-Fi portal, not from the server. */
export function problemOf({ status, body }: Answer): Problem {
  return new Problem(errorIn(body)?.code ?? (status === 413 ? 'BODY_TOO_LARGE' : 'OFFLINE'), body);
}

/** Requests with a time limit, and whether the last one reached the server. */
export class Transport {
  readonly store: StoreApi<{ online: boolean }>;
  readonly stopped: AbortSignal;
  private readonly platform: Platform;

  constructor(platform: Platform, stopped: AbortSignal) {
    this.platform = platform;
    this.stopped = stopped;
    this.store = createStore(() => ({ online: platform.connected.holds() }));
  }

  setOnline(online: boolean): void {
    if (online !== this.store.getState().online) this.store.setState({ online });
  }

  async send<Result>(url: string, init: RequestInit, read: Reader<Result>): Promise<Result> {
    const dog = watchdog(ANSWER_MS, this.stopped);
    try {
      const response = await this.platform.fetch(url, { ...init, signal: dog.signal });
      dog.allow(BODY_MS);
      if (!response.ok) throw problemOf({ status: response.status, body: await response.text() });
      const result = await read(response, dog);
      // Only a whole answer counts: a Wi-Fi portal also says 200, and the live channel ends when the network does.
      if (!response.headers.get('content-type')?.startsWith('text/')) this.setOnline(true);
      return result;
    } catch (error) {
      const problem = error instanceof Problem ? error : new Problem('OFFLINE', error);
      this.setOnline(problem.code !== 'OFFLINE');
      throw problem;
    } finally {
      dog.release();
    }
  }
}

export function jsonRequest(method: string, body: object | undefined, token?: string): RequestInit {
  return {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
  };
}

export async function readJson<Result>(response: Response): Promise<Result> {
  return JSON.parse(await response.text());
}

/** Android can hand over a body that was cut off as if it were whole. */
export async function readBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (bytes.length < Number(response.headers.get('content-length'))) throw new Problem('OFFLINE');
  return bytes;
}

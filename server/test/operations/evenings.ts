import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@otayori/core/limits';
import { drawSampleNotice } from '@otayori/reader/typeset/sample-notice';
import { expect } from 'vitest';
import { type Answer, call, Person } from '../people';

// Families who keep adding and editing notices while the server is mistreated. Like the app's outbox, they repeat a
// call until it is answered and never afterwards, so whatever was acknowledged and then lost stays lost.

interface Server {
  url: string;
}

interface Evening {
  parent: Person;
  noticeId: string;
  files: Uint8Array[];
  /** What the notice's text must hold. */
  words: string;
  titles: Map<string, string>;
}

/** Around noon there now, so that no day's allowance turns over during a test. */
function middayZone(): string {
  const behind = new Date().getUTCHours() - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

export class Evenings {
  readonly #done: Evening[] = [];
  #parents: Promise<void>[] = [];
  #going = true;
  #refusal: unknown;
  /** How many calls got no answer, or one that asked for patience. */
  repeated = 0;

  /** `server.url` is read anew for each call. */
  constructor(
    readonly server: Server,
    readonly photoEvery = Number.POSITIVE_INFINITY,
  ) {}

  /** Throws where a parent was refused, so that no test waits for more in vain. */
  get count(): number {
    if (this.#refusal) throw this.#refusal;
    return this.#done.length;
  }

  begin(parents: number): this {
    let begun = 0;
    const keepGoing = async (): Promise<void> => {
      while (this.#going) this.#done.push(await this.#spend(++begun % this.photoEvery === 0));
    };
    this.#parents = Array.from({ length: parents }, keepGoing);
    for (const parent of this.#parents) parent.catch((error) => (this.#refusal = error));
    return this;
  }

  /** Lets each parent finish, then checks every write that was ever acknowledged. */
  async endAndCheck(): Promise<void> {
    this.#going = false;
    await Promise.all(this.#parents);
    expect(this.count).toBeGreaterThan(0);
    for (const { parent, noticeId, files, words, titles } of this.#done) {
      const notice = await parent.ok(`GET /notices/${noticeId}`);
      expect(notice).toMatchObject({ status: 'confirmed', errorCode: null, fullText: expect.stringContaining(words) });
      expect(notice.pages).toHaveLength(files.length);
      for (const [index, file] of files.entries()) {
        expect(Buffer.compare(await parent.ok(`GET ${notice.files[index].url}`), file)).toBe(0);
        expect((await parent.ok(`GET ${notice.pages[index].url}`)).subarray(-2)).toEqual(Buffer.of(0xff, 0xd9));
      }
      const { notices, items } = await parent.pull();
      expect(notices).toHaveLength(1);
      expect(new Map(items.filter(({ id }) => titles.has(id)).map(({ id, title }) => [id, title]))).toEqual(titles);
      // The two photos are of one sheet, so only the letter shows whether a reading was applied twice.
      if (files.length === 1) expect(items.filter(({ title }) => title === '水筒')).toHaveLength(1);
      expect((await parent.ok('GET /me')).allowance.freeLeft).toBe(LIMITS.freeNoticesPerDay - 1);
    }
  }

  async #spend(withPhotos: boolean): Promise<Evening> {
    const parent = new Person(this.server);
    const send = (route: string, body?: unknown) => this.#untilAnswered(route, () => parent.call(route, body));
    const signIn = () => call(this.server, 'POST /auth/signin', { sub: parent.sub });
    parent.token = (await this.#untilAnswered('signing in', signIn)).token;
    await send('POST /families', { name: 'Tanaka-ke', timeZone: middayZone() });

    const noticeId = randomUUID();
    const words = withPhotos ? '持ち物' : noticeId.slice(0, 8);
    const photo = withPhotos ? await drawSampleNotice({ language: 'ja', today: '2026-05-11' }) : undefined;
    const files = photo
      ? [photo, photo]
      : [Buffer.from(`遠足のお知らせ\n日時 5月22日 9時\n持ち物 水筒\n番号 ${words}\n`)];
    const planned = files.map(({ length }) => ({ mime: photo ? 'image/jpeg' : 'text/plain', bytes: length }));
    const { uploads } = await send('POST /notices', {
      id: noticeId,
      sourceType: photo ? 'photo' : 'text',
      files: planned,
    });
    for (const { url, index } of uploads) await send(`PUT ${url}`, files[index]);

    const titles = new Map<string, string>();
    for (let status = 'processing'; status === 'processing'; await sleep(40)) {
      if (titles.size < 20) {
        const id = randomUUID();
        await send('POST /items', { id, kind: 'bring', title: 'as first typed' });
        titles.set(id, (await send(`PATCH /items/${id}`, { title: `corrected ${titles.size}` })).title);
      }
      ({ status } = await send(`GET /notices/${noticeId}`));
    }
    await send(`POST /notices/${noticeId}/confirm`);
    return { parent, noticeId, files, words, titles };
  }

  async #untilAnswered(what: string, attempt: () => Promise<Answer>): Promise<Answer['body']> {
    for (;;) {
      const answer = await attempt().catch(() => null);
      if (answer && !answer.code) return answer.body;
      if (answer && answer.code !== 'UNAVAILABLE' && answer.code !== 'DISK_FULL') {
        throw new Error(`${what} answered ${answer.status} ${JSON.stringify(answer.body)}`);
      }
      this.repeated += 1;
      await sleep(100);
    }
  }
}

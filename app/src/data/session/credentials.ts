import type { User } from '@otayori/core/wire/account';
import { newCredential } from '../ids';
import type { Platform } from '../ports';
import { codeOf, Problem } from '../problem';
import { jsonRequest, readJson, type Transport } from '../server/transport';

interface Secret {
  address?: string;
  /** By server, so that one server never learns the credential for another. */
  subs: Record<string, string | undefined>;
  /** Present while signed in. */
  token?: string;
}

interface Admission {
  token: string;
  user: User;
  sub?: string;
}

const isRejected = (error: unknown): boolean => ['UNAUTHENTICATED', 'DEVICE_REVOKED'].includes(codeOf(error));

/** The device's own credential (`sub`), and the hour's token that the server gives for it. */
export class Credentials {
  private secret: Secret = { subs: {} };
  /** Kept between tries, so that a code whose answer was lost can be entered again. */
  private candidate: string | undefined;
  private readonly platform: Platform;
  private readonly transport: Transport;

  constructor(platform: Platform, transport: Transport) {
    this.platform = platform;
    this.transport = transport;
  }

  get address(): string {
    return this.secret.address ?? this.platform.defaultAddress;
  }

  get token(): string | undefined {
    return this.secret.token;
  }

  private get sub(): string | undefined {
    return this.secret.subs[this.address];
  }

  async load(): Promise<void> {
    this.secret = JSON.parse((await this.platform.secrets.read()) ?? '{"subs":{}}');
  }

  async moveTo(address: string): Promise<void> {
    this.candidate = undefined;
    await this.save({ subs: this.secret.subs, address });
  }

  /** As the user that this device was before, if the server still knows it; else as a new one. */
  async signIn(): Promise<void> {
    if (this.sub || this.platform.hasCookies) {
      try {
        return await this.keep(await this.ask('signin', { sub: this.sub }), this.sub);
      } catch (error) {
        if (!isRejected(error)) throw error;
      }
    }
    const sub = newCredential();
    // Stored first: if the answer is lost, the next try must not make a second user.
    await this.set(sub, undefined);
    await this.keep(await this.ask('signin', { sub }), sub);
  }

  async addDevice(way: 'recover' | 'link', code: string): Promise<void> {
    this.candidate ??= newCredential();
    await this.keep(await this.ask(way, { sub: this.candidate, code }), this.candidate);
    this.candidate = undefined;
  }

  /** False where the device no longer stands for that user: it was revoked, or the account is gone. */
  async renew(userId: string | undefined): Promise<boolean> {
    const { sub, token } = this;
    if (!sub || !token) throw new Problem('UNAUTHENTICATED');
    try {
      const admission = await this.ask('signin', { sub });
      if (this.token !== token) return true;
      if (userId && admission.user.id !== userId) return false;
      await this.keep(admission, sub);
      return true;
    } catch (error) {
      if (codeOf(error) === 'DEVICE_REVOKED' || codeOf(error) === 'SIGN_UP_CLOSED') return false;
      throw error;
    }
  }

  signOut(forget: boolean): Promise<void> {
    return this.set(forget ? undefined : this.sub, undefined);
  }

  private ask(route: string, fields: object): Promise<Admission> {
    if (!this.address) throw new Problem('SERVER_ADDRESS');
    const body = { ...fields, deviceName: this.platform.deviceName, language: this.platform.language() };
    return this.transport.send(`${this.address}/api/auth/${route}`, jsonRequest('POST', body), readJson<Admission>);
  }

  private keep(admission: Admission, sub: string | undefined): Promise<void> {
    return this.set(sub ?? admission.sub, admission.token);
  }

  private set(sub: string | undefined, token: string | undefined): Promise<void> {
    return this.save({ ...this.secret, subs: { ...this.secret.subs, [this.address]: sub }, token });
  }

  private async save(secret: Secret): Promise<void> {
    this.secret = secret;
    await this.platform.secrets
      .write(JSON.stringify(secret))
      .catch((cause) => Promise.reject(new Problem('DEVICE_FULL', cause)));
  }
}

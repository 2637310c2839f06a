import { clientAddress } from '../http/client-address';
import { Failure } from '../http/failure';
import { limitGuesses, limitRate } from '../http/rate-limits';
import { done, type Routes } from '../http/routes';
import { clearPushTarget, setPushTarget } from '../push/targets';
import { forgetCredential, keepCredential, keptCredential } from './credential-cookie';
import { createDeviceLink, followDeviceLink } from './device-links';
import { devicesOf, revokeDevice, signIn, signOut } from './devices';
import { newRecoveryCode, recover } from './recovery';

function byCode(addDevice: typeof recover): Routes['POST /auth/recover'] {
  return async (services, { body, http }) => {
    const address = clientAddress(http, services.settings.proxies);
    const session = await limitGuesses(services, 'recoveryGuess', address, () => addDevice(services, body.code, body));
    keepCredential(http, body.sub);
    return session;
  };
}

export const deviceRoutes = {
  'POST /auth/signin': async (services, { body, http }) => {
    await limitRate(services, 'signIn', clientAddress(http, services.settings.proxies));
    const sub = body.sub ?? keptCredential(http);
    if (!sub) throw new Failure('UNAUTHENTICATED', 'Send the device’s credential as `sub`.');
    const session = await signIn(services, { ...body, sub }).catch((error: unknown) => {
      if (!body.sub && error instanceof Failure && error.code === 'DEVICE_REVOKED') forgetCredential(http);
      throw error;
    });
    keepCredential(http, sub);
    return body.sub ? session : { ...session, sub };
  },
  'POST /auth/recover': byCode(recover),
  'POST /auth/link': byCode(followDeviceLink),
  'POST /auth/signout': async (caller, { body, http }) => {
    await (body.forget ? revokeDevice(caller, caller.deviceId) : signOut(caller));
    if (body.forget) forgetCredential(http);
    return {};
  },
  'POST /me/recovery-code': async (caller) => ({ code: await newRecoveryCode(caller) }),
  'POST /me/device-links': async ({ services, userId }) => {
    await limitRate(services, 'deviceLink', userId);
    return createDeviceLink(services, userId);
  },
  'GET /me/devices': async (caller) => ({ devices: await devicesOf(caller) }),
  'DELETE /me/devices/:id': (caller, { params }) => done(revokeDevice(caller, params.id)),
  'PUT /me/push': (caller, { body }) => done(setPushTarget(caller, body)),
  'DELETE /me/push': (caller) => done(clearPushTarget(caller)),
} satisfies Partial<Routes>;

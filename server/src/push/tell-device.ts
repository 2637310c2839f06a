import type { PushMessage } from '@otayori/core/wire/account';
import type { DeviceRow } from '../schema/accounts';
import type { Services } from '../services';
import type { PushAddress } from './push-sender';
import type { Delivery } from './push-service';
import { clearInvalidToken } from './targets';

type Reachable = Pick<DeviceRow, 'id' | 'pushKind' | 'pushToken' | 'pushKeys'>;

/** A device has one address, so it is never told twice. The live channel serves those that no push service reaches. */
function addressOf({ id, pushKind, pushToken: token, pushKeys: keys }: Reachable, expoIsOn: boolean): PushAddress {
  if (token && keys && pushKind === 'web') return { channel: 'web', token, keys };
  if (token && expoIsOn && pushKind === 'expo') return { channel: 'expo', token };
  return { channel: 'live', deviceId: id };
}

/** A token that is invalid is cleared. Any other failure is only logged: the device's next pull brings the news. */
export async function tellDevice(
  services: Pick<Services, 'db' | 'log' | 'push' | 'settings'>,
  device: Reachable,
  message: PushMessage,
): Promise<Delivery> {
  const attempt = async (to: PushAddress): Promise<Delivery> => {
    const delivery = await services.push.send({ to, ...message }).catch((): Delivery => 'failed');
    // The error itself is left out, since it may quote the token.
    if (delivery === 'failed')
      services.log.warn({ channel: to.channel, deviceId: device.id }, 'a push was not delivered');
    return delivery;
  };
  const to = addressOf(device, services.settings.push.expo !== null);
  const delivery = await attempt(to);
  if (delivery === 'invalid' && to.channel !== 'live') {
    await clearInvalidToken(services, to.token);
    await attempt({ channel: 'live', deviceId: device.id });
  }
  return delivery;
}

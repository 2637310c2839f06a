import type { PushMessage } from '@otayori/core/wire/account';

/** Signalled, with no data, whenever the family's cursor rises. */
export const familyTopic = (familyId: string): string => `family ${familyId}`;

/** Carries a `DeviceSignal` to the device's live channels, in whichever process they are open. */
export const deviceTopic = (deviceId: string): string => `device ${deviceId}`;

export type DeviceSignal = { kind: 'end' } | { kind: 'push'; message: PushMessage };

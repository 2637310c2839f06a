import { webLink } from '@otayori/core/links';
import type { Device } from '@otayori/core/wire/account';
import * as Plus from 'lucide-react-native/icons/plus';
import * as Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { codeOf } from '../../data/problem';
import { useEngine } from '../../data/react/DataProvider';
import { usePublicUrl } from '../../data/react/session-hooks';
import { useOnline } from '../../data/react/use-online';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Code } from '../../ui/Code';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { ShareButtons } from '../../ui/ShareButtons';
import { Sheet } from '../../ui/Sheet';
import { Loading } from '../../ui/States';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { LinkQr } from '../family/LinkQr';
import { momentText, useWallClock } from '../family/use-wall-clock';
import { t } from './strings';

interface DeviceLink {
  code: string;
  expiresAt: string;
}

const nameOf = ({ name }: Device): string => name || t('unnamedDevice');

function LinkSheet({ code, expiresAt, onClose }: DeviceLink & { onClose: () => void }): ReactNode {
  const link = webLink('link', usePublicUrl(), code);
  const moment = momentText(useWallClock()(expiresAt));
  return (
    <Sheet title={t('link')} onClose={onClose}>
      <Text variant="caption">{t('linkHint', { moment })}</Text>
      <LinkQr kind="link" code={code} />
      <Code code={code} testID="link-code" />
      <ShareButtons text={link} copyLabel={t('copyLink')} />
    </Sheet>
  );
}

export function DevicesScreen(): ReactNode {
  const { account } = useEngine();
  const wallClockOf = useWallClock();
  const { data: devices, error, mutate } = useOnline('devices', account.devices);
  const [link, setLink] = useState<DeviceLink | null>(null);
  const [revoking, setRevoking] = useState<Device | null>(null);
  const makeLink = useAction(async () => setLink(await account.deviceLink()));
  const settle = (): void => {
    setLink(null);
    setRevoking(null);
    void mutate();
  };
  return (
    <Screen
      title={t('devices')}
      actions={<Button icon={Plus} label={t('link')} busy={makeLink.busy} onPress={makeLink.run} />}
    >
      <ProblemBanner
        problem={makeLink.problem ?? (error && codeOf(error))}
        onRetry={makeLink.problem ? makeLink.run : mutate}
      />
      {!devices && !error && <Loading />}
      <View>
        {devices?.map((device) => (
          <Row
            key={device.id}
            icon={Smartphone}
            label={nameOf(device)}
            detail={
              device.current ? t('thisDevice') : t('lastSeen', { moment: momentText(wallClockOf(device.lastSeenAt)) })
            }
            trailing={
              !device.current && (
                <Button
                  variant="quiet"
                  label={t('revoke')}
                  fullLabel={t('revokeNamed', { name: nameOf(device) })}
                  onPress={() => setRevoking(device)}
                />
              )
            }
          />
        ))}
      </View>
      {link && <LinkSheet {...link} onClose={settle} />}
      {revoking && (
        <Dialog
          danger
          title={t('revokeTitle', { name: nameOf(revoking) })}
          message={t('revokeMessage')}
          confirmLabel={t('revoke')}
          onConfirm={() => account.revokeDevice(revoking.id).then(settle)}
          onCancel={() => setRevoking(null)}
        />
      )}
    </Screen>
  );
}

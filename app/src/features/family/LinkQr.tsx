import { appLink, type LinkKind, webLink } from '@otayori/core/links';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { usePublicUrl } from '../../data/react/session-hooks';
import { Chip, ChipGroup } from '../../ui/Chip';
import { QrCode } from '../../ui/QrCode';
import { SPACE } from '../../ui/theme';
import { t } from './strings';

/** Either form of the link carries the server's address. */
export function LinkQr({ kind, code }: { kind: LinkKind; code: string }): ReactNode {
  const server = usePublicUrl();
  const [forApp, setForApp] = useState(false);
  return (
    <View style={{ alignItems: 'center', gap: SPACE.s }}>
      <QrCode label={t('qr')} text={(forApp ? appLink : webLink)(kind, server, code)} />
      <ChipGroup radio label={t('qr')}>
        <Chip radio label={t('forBrowser')} selected={!forApp} onPress={() => setForApp(false)} />
        <Chip radio label={t('forApp')} selected={forApp} onPress={() => setForApp(true)} />
      </ChipGroup>
    </View>
  );
}

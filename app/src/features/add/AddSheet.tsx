import { LIMITS } from '@otayori/core/limits';
import { router, useIsFocused } from 'expo-router';
import * as Camera from 'lucide-react-native/icons/camera';
import * as ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import * as FileUp from 'lucide-react-native/icons/file-up';
import * as Images from 'lucide-react-native/icons/images';
import * as PencilLine from 'lucide-react-native/icons/pencil-line';
import * as Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '../../data/ports';
import { useConnection, useSession } from '../../data/react/session-hooks';
import { common } from '../../i18n/common';
import { pickImages, pickPdfs } from '../../platform/pickers';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/go-back';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/use-action';
import { type Arrival, Intake } from './Intake';
import { t } from './strings';

/** What adding will cost, or that it will wait; null where there is nothing to say. */
function useTerms(): string | null {
  const { allowance } = useSession();
  const { online } = useConnection();
  if (!online) return t('offline');
  if (!allowance) return null;
  const count = allowance.freeLeft + allowance.adCredits;
  return count > 0 ? t('freeLeft', { count }) : t('noneLeft');
}

export function AddSheet(): ReactNode {
  const terms = useTerms();
  const [arrival, setArrival] = useState<Arrival | null>(null);
  const pick = useAction(async (picking: () => Promise<PickedFile[]>) => {
    const files = await picking();
    if (files.length) setArrival({ files, text: null });
  });
  if (!useIsFocused()) return null;
  const intake = arrival && (
    <Intake arrival={arrival} onEnd={(next) => (next ? router.replace(next) : setArrival(null))} />
  );
  // Anything but a single file gets a sheet of its own, which takes this one's place.
  if (arrival && arrival.files.length !== 1) return intake;
  return (
    <Sheet
      title={common('add')}
      onClose={goBack}
      actions={<Button icon={Camera} label={t('takePhoto')} onPress={() => router.replace('/camera')} />}
    >
      <View>
        <Row icon={Images} label={t('choosePhotos')} onPress={() => pick.run(() => pickImages(LIMITS.batchSheets))} />
        <Row icon={FileUp} label={t('importPdf')} onPress={() => pick.run(pickPdfs)} />
        <Row icon={ClipboardPaste} label={t('pasteText')} onPress={() => setArrival({ files: [], text: '' })} />
        <Row icon={PencilLine} label={t('noPaper')} onPress={() => router.replace('/item/new')} />
        <Row icon={Repeat} label={t('weekly')} onPress={() => router.replace('/item/new?weekly=1')} />
      </View>
      <ProblemBanner problem={pick.problem} />
      {terms && (
        <Text variant="caption" tone="pencil" centred>
          {terms}
        </Text>
      )}
      {intake}
    </Sheet>
  );
}

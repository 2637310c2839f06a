import { FamilyName } from '@otayori/core/wire/edits';
import type { Family } from '@otayori/core/wire/rows';
import * as DoorOpen from 'lucide-react-native/icons/door-open';
import * as Globe from 'lucide-react-native/icons/globe';
import * as House from 'lucide-react-native/icons/house';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useMembers } from '../../data/react/row-hooks';
import { deviceTimeZone } from '../../platform/language';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { NameSheet } from '../../ui/NameSheet';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useAction } from '../../ui/use-action';
import { t } from './strings';
import { useParting } from './use-parting';

interface AboutProps {
  family: Family;
  isOwner: boolean;
}

function LeaveDialog({ family, isOwner, onCancel }: AboutProps & { onCancel: () => void }): ReactNode {
  const { session } = useEngine();
  const { part, question } = useParting();
  const isLast = useMembers().length <= 1;
  const staying = isOwner ? `${t('leaveMessage')}\n${t('leaveAsOwner')}` : t('leaveMessage');
  return (
    question ?? (
      <Dialog
        danger
        title={t('leaveTitle', { name: family.name })}
        message={isLast ? t('leaveLast') : staying}
        confirmLabel={t(isLast ? 'leaveLastConfirm' : 'leaveConfirm')}
        onCancel={onCancel}
        onConfirm={() => part((options) => session.leaveFamily({ ...options, deleteFamily: isLast }))}
      />
    )
  );
}

export function AboutSection({ family, isOwner }: AboutProps): ReactNode {
  const { account } = useEngine();
  const [sheet, setSheet] = useState<'name' | 'leave' | null>(null);
  const close = (): void => setSheet(null);
  const zone = deviceTimeZone();
  const move = useAction((timeZone: string) => account.patchFamily({ timeZone }));
  return (
    <Section title={t('about')}>
      <Row icon={House} label={t('name')} detail={family.name} chevron onPress={() => setSheet('name')} />
      {zone !== family.timeZone && (
        <Row
          icon={Globe}
          label={t('timeZone')}
          detail={family.timeZone}
          trailing={
            <Button variant="quiet" label={t('useZone', { zone })} busy={move.busy} onPress={() => move.run(zone)} />
          }
        />
      )}
      <ProblemBanner problem={move.problem} />
      <Row danger icon={DoorOpen} label={t('leave')} onPress={() => setSheet('leave')} />
      {sheet === 'name' && (
        <NameSheet
          label={t('name')}
          name={family.name}
          schema={FamilyName}
          onSave={(name) => account.patchFamily({ name })}
          onClose={close}
        />
      )}
      {sheet === 'leave' && <LeaveDialog family={family} isOwner={isOwner} onCancel={close} />}
    </Section>
  );
}

import { LIMITS } from '@otayori/core/limits';
import type { Member } from '@otayori/core/wire/rows';
import { type ReactNode, useState } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useMembers } from '../../data/react/row-hooks';
import { useUser } from '../../data/react/session-hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Mark } from '../../ui/Slip';
import { Stamp } from '../../ui/Stamp';
import { t } from './strings';

const nameOf = ({ displayName }: Member): string => displayName || t('unnamed');

export function MembersSection({ ownerId }: { ownerId: string }): ReactNode {
  const { account } = useEngine();
  const members = useMembers();
  const userId = useUser()?.id;
  const [removing, setRemoving] = useState<Member | null>(null);
  return (
    <Section
      title={t('members')}
      aside={<Mark label={t('memberCount', { count: members.length, most: LIMITS.members })} />}
    >
      {members.map((member) => (
        <Row
          key={member.id}
          leading={<Stamp name={member.displayName} />}
          label={nameOf(member)}
          detail={[member.id === ownerId && t('owner'), member.id === userId && t('you')].filter(Boolean).join(' · ')}
          trailing={
            userId === ownerId &&
            member.id !== userId && (
              <Button
                variant="quiet"
                label={t('remove')}
                fullLabel={t('removeNamed', { name: nameOf(member) })}
                onPress={() => setRemoving(member)}
              />
            )
          }
        />
      ))}
      {removing && (
        <Dialog
          danger
          title={t('removeTitle', { name: nameOf(removing) })}
          message={t('removeMessage')}
          confirmLabel={t('remove')}
          onCancel={() => setRemoving(null)}
          onConfirm={() => account.removeMember(removing.id).then(() => setRemoving(null))}
        />
      )}
    </Section>
  );
}

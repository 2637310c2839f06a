import { router } from 'expo-router';
import * as Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useFamily } from '../../data/react/row-hooks';
import { useUser } from '../../data/react/session-hooks';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/States';
import { ChildrenSection } from '../children/ChildrenSection';
import { t as shell } from '../shell/strings';
import { AboutSection } from './AboutSection';
import { InviteSection } from './InviteSection';
import { MembersSection } from './MembersSection';

export function FamilyScreen(): ReactNode {
  const family = useFamily();
  const isOwner = useUser()?.id === family?.ownerId;
  return (
    <Screen
      title={family?.name ?? shell('family')}
      back={false}
      tools={<IconButton icon={Settings} label={shell('settings')} onPress={() => router.push('/settings')} />}
    >
      {family ? (
        <>
          <ChildrenSection />
          <MembersSection ownerId={family.ownerId} />
          <InviteSection family={family} isOwner={isOwner} />
          <AboutSection family={family} isOwner={isOwner} />
        </>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

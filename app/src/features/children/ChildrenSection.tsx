import { classOn, gradeOn } from '@otayori/core/family/grades';
import { LIMITS } from '@otayori/core/limits';
import type { Child } from '@otayori/core/wire/rows';
import * as Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useChildren } from '../../data/react/row-hooks';
import { useToday } from '../../data/react/time-hooks';
import { gradeName } from '../../i18n/wording';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Swatch } from '../../ui/Slip';
import { ChildEditor } from './ChildEditor';
import { t } from './strings';

export function ChildrenSection(): ReactNode {
  const children = useChildren();
  const today = useToday();
  const [editing, edit] = useState<{ child?: Child } | null>(null);
  const detailOf = (child: Child): string => {
    const grade = gradeOn(child, today);
    return [grade !== null && gradeName(grade), classOn(child, today), ...child.places].filter(Boolean).join(' · ');
  };
  return (
    <Section title={t('title')}>
      {children.map((child) => (
        <Row
          key={child.id}
          leading={<Swatch colour={child.color} />}
          label={child.name}
          detail={detailOf(child)}
          chevron
          onPress={() => edit({ child })}
        />
      ))}
      {children.length < LIMITS.children && (
        <Row icon={Plus} label={t('add')} detail={children.length ? undefined : t('why')} onPress={() => edit({})} />
      )}
      {editing && <ChildEditor {...editing} onClose={() => edit(null)} />}
    </Section>
  );
}

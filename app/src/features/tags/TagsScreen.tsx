import type { Tag } from '@otayori/core/wire/rows';
import * as Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useNotices, useReplicaStage, useTags } from '../../data/react/row-hooks';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Swatch } from '../../ui/Slip';
import { EmptyState, Loading } from '../../ui/States';
import { t } from './strings';
import { TagEditor } from './TagEditor';

export function TagsScreen(): ReactNode {
  const [tags, notices] = [useTags(), useNotices()];
  const complete = useReplicaStage() === 'complete';
  const [editing, edit] = useState<{ tag?: Tag } | null>(null);
  const counts = useMemo(() => {
    const byTag = new Map<string, number>();
    for (const id of notices.flatMap(({ tagIds }) => tagIds)) byTag.set(id, (byTag.get(id) ?? 0) + 1);
    return byTag;
  }, [notices]);
  return (
    <Screen title={t('title')} actions={<Button icon={Plus} label={t('newTag')} onPress={() => edit({})} />}>
      <View>
        {tags.map((tag) => (
          <Row
            key={tag.id}
            leading={<Swatch colour={tag.color} />}
            label={tag.name}
            detail={t('count', { count: counts.get(tag.id) ?? 0 })}
            chevron
            onPress={() => edit({ tag })}
          />
        ))}
        {tags.length === 0 && (complete ? <EmptyState title={t('empty')} message={t('emptyHint')} /> : <Loading />)}
      </View>
      {editing && <TagEditor {...editing} onClose={() => edit(null)} />}
    </Screen>
  );
}

import type { Household } from '@otayori/core/agenda/entries';
import type { ItemGroup } from '@otayori/core/agenda/review';
import type { ActionItem } from '@otayori/core/wire/rows';
import * as ChevronDown from 'lucide-react-native/icons/chevron-down';
import * as ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { SPACE } from '../../ui/theme';
import { ItemRow } from './ItemRow';
import { t } from './strings';

interface FoldedRowsProps {
  groups: ItemGroup[];
  household: Household;
  onOpen: (item: ActionItem) => void;
  onRestore: (item: ActionItem) => void;
}

/** Rows for other grades and routine entries, behind one line. */
export function FoldedRows({ groups, household, onOpen, onRestore }: FoldedRowsProps): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  if (!groups.length) return null;
  return (
    <View>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.fold}>
        <View style={styles.words}>
          <Text tone="accent">{t('folded', { count: groups.length })}</Text>
          <Text variant="caption" tone="pencil">
            {t('foldedWhy')}
          </Text>
        </View>
        <Icon glyph={open ? ChevronUp : ChevronDown} tone="accent" />
      </Touchable>
      {open &&
        groups.map(({ item }, at) => (
          <ItemRow
            key={item.id}
            testID="folded-item"
            item={item}
            household={household}
            previous={groups[at - 1]?.item}
            onPress={() => onOpen(item)}
            trailing={
              <Chip
                label={t('restore')}
                fullLabel={t('restoreNamed', { title: item.title })}
                onPress={() => onRestore(item)}
              />
            }
          />
        ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  words: { flex: 1 },
}));

import * as FileText from 'lucide-react-native/icons/file-text';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { PickedFile } from '../../data/ports';
import { usePreview } from '../../platform/pickers';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { Snapshot } from '../pages/Snapshot';
import { isImage, noticesOf, type StackedFile, stackFiles } from './stack';
import { t } from './strings';

function SheetRow({
  sheet,
  number,
  onFollow,
}: {
  sheet: StackedFile;
  number: number;
  onFollow: (follows: boolean) => void;
}): ReactNode {
  const styles = useStyles();
  const { file, notice, page, canFollow } = sheet;
  const preview = usePreview(file);
  return (
    <View style={[styles.row, page === 0 && styles.firstPage]}>
      <Snapshot uri={isImage(file) ? preview : null} icon={FileText} />
      <View style={styles.words}>
        <Text variant={page === 0 ? 'strong' : 'body'}>
          {isImage(file)
            ? t('position', { notice: notice + 1, page: page + 1 })
            : t('wholeNotice', { notice: notice + 1 })}
        </Text>
        {canFollow ? (
          <ChipGroup radio label={t('sheetNumber', { number })}>
            <Chip radio label={t('nextPage')} selected={page > 0} onPress={() => onFollow(true)} />
            <Chip radio label={t('nextNotice')} selected={page === 0} onPress={() => onFollow(false)} />
          </ChipGroup>
        ) : (
          <Text variant="caption" tone="pencil">
            {file.name}
          </Text>
        )}
      </View>
    </View>
  );
}

interface StackSorterProps {
  files: PickedFile[];
  busy: boolean;
  onAdd: (notices: PickedFile[][]) => void;
  onClose: () => void;
  /** Above the sheets. */
  children: ReactNode;
}

/** Says of each picked picture whether it is the next page or the next notice. */
export function StackSorter({ files, busy, onAdd, onClose, children }: StackSorterProps): ReactNode {
  const [follows, setFollows] = useState<boolean[]>(() => files.map(() => false));
  const stack = stackFiles(files, follows);
  const notices = noticesOf(stack);
  return (
    <Sheet
      title={t('sortTitle', { count: files.length })}
      onClose={onClose}
      actions={<Button label={t('addNotices', { count: notices.length })} busy={busy} onPress={() => onAdd(notices)} />}
    >
      {children}
      {stack.filter(({ canFollow }) => canFollow).length > 1 && (
        <Inline>
          <Chip label={t('allApart')} onPress={() => setFollows(files.map(() => false))} />
          <Chip label={t('allTogether')} onPress={() => setFollows(files.map(() => true))} />
        </Inline>
      )}
      <View>
        {stack.map((sheet, index) => (
          <SheetRow
            key={`${sheet.file.name}/${index.toString()}`}
            sheet={sheet}
            number={index + 1}
            onFollow={(chosen) => setFollows(follows.map((old, at) => (at === index ? chosen : old)))}
          />
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  firstPage: { borderColor: colours.rule },
  words: { flex: 1 },
}));

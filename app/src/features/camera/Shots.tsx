import { Image } from 'expo-image';
import * as ImageIcon from 'lucide-react-native/icons/image';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { CaptureFile } from '../../data/captures/capture';
import { useCaptureImage } from '../../data/react/image-hooks';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { Touchable } from '../../ui/Touchable';
import { CORNER, SPACE, TARGET } from '../../ui/theme';
import { t as addWords } from '../add/strings';
import { Snapshot } from '../pages/Snapshot';
import { t } from './strings';
import type { Shooting } from './use-shooting';

function Shot({ file, name, onRemove }: { file: CaptureFile; name: string; onRemove: () => void }): ReactNode {
  const styles = useStyles();
  const uri = useCaptureImage(file);
  const [open, setOpen] = useState(false);
  const remove = (): void => {
    setOpen(false);
    onRemove();
  };
  return (
    <>
      <Touchable filled testID="shot" aria-label={name} onPress={() => setOpen(true)} style={styles.shot}>
        <Snapshot uri={uri} icon={ImageIcon} width={42} />
      </Touchable>
      {open && (
        <Sheet
          title={name}
          onClose={() => setOpen(false)}
          actions={<Button variant="danger" label={t('removePage')} onPress={remove} />}
        >
          <Image source={{ uri: uri ?? undefined }} alt={name} contentFit="contain" style={styles.large} />
        </Sheet>
      )}
    </>
  );
}

/** The latest photos, each notice's on a tray of its own. A tap shows one large, to be checked or removed. */
export function Shots({ shooting: { drafts, sent, remove } }: { shooting: Shooting }): ReactNode {
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  return (
    <View role="group" aria-label={t('taken')}>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      >
        {sent > 0 && (
          <View style={[styles.tray, styles.earlier]}>
            <Text variant="label" tone="pencil">
              {t('earlier', { count: sent })}
            </Text>
          </View>
        )}
        {drafts.map((draft, at) => (
          <View key={draft.id} style={styles.tray}>
            {draft.files.map((file, page) => (
              <Shot
                key={file.name}
                file={file}
                name={addWords('position', { notice: sent + at + 1, page: page + 1 })}
                onRemove={() => remove(draft, file.index)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  strip: { flexGrow: 1, justifyContent: 'center', gap: SPACE.m, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs },
  tray: { flexDirection: 'row', padding: 2, borderRadius: CORNER.slip, backgroundColor: colours.cover },
  earlier: { alignItems: 'center', paddingHorizontal: SPACE.m },
  shot: { minWidth: TARGET, alignItems: 'center', paddingVertical: 2 },
  large: { width: '100%', aspectRatio: 3 / 4 },
}));

import { router, useLocalSearchParams } from 'expo-router';
import * as Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickedFile } from '../../data/ports';
import { useEngine } from '../../data/react/DataProvider';
import { common } from '../../i18n/common';
import { announce } from '../../ui/announce';
import { ProblemBanner } from '../../ui/Banner';
import { Button, IconButton } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE, TARGET } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { t as addWords } from '../add/strings';
import { useAdGate } from '../ads/use-ad-gate';
import { Lens } from './Lens';
import { Shots } from './Shots';
import { t } from './strings';
import { useShooting } from './use-shooting';

function Hint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" tone="pencil" centred style={styles.hint}>
      {text}
    </Text>
  );
}

function Retake({ noticeId, index }: { noticeId: string; index: number }): ReactNode {
  const { captures } = useEngine();
  return (
    <Screen title={t('retakeTitle', { page: index + 1 })} scroll={false}>
      <Lens onPhoto={(photo) => captures.replacePage(noticeId, index, photo).then(goBack)}>
        <Hint text={t('hint')} />
      </Lens>
    </Screen>
  );
}

function Shoot(): ReactNode {
  const shooting = useShooting();
  const { drafts, sent, full } = shooting;
  const gate = useAdGate();
  // The choice holds from shot to shot, so a stack of single sheets is one tap a sheet.
  const [startsNotice, setStartsNotice] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  const current = drafts.at(-1);
  const notices = sent + drafts.length;
  const keep = async (photo: PickedFile): Promise<void> =>
    announce(addWords('position', await shooting.keep(photo, startsNotice)));
  const finish = useAction(async () => {
    const only = notices === 1 ? current : undefined;
    if (only && !(await gate.pass())) return;
    await shooting.submit();
    router.replace(only ? `/notice/${only.id}/processing` : '/queue');
  });
  return (
    <Screen
      title={t('title')}
      scroll={false}
      tools={
        current && <IconButton icon={Trash} label={t('discard')} tone="pencil" onPress={() => setDiscarding(true)} />
      }
    >
      <Lens
        onPhoto={keep}
        before={
          current && (
            <Text variant="label" centred>
              {notices > 1 ? t('notices', { count: notices }) : t('pages', { count: current.files.length })}
            </Text>
          )
        }
        after={(midShot) =>
          notices > 0 && (
            <Button
              label={common('done')}
              busy={finish.busy}
              disabled={midShot}
              onPress={finish.run}
              style={styles.done}
            />
          )
        }
      >
        <ProblemBanner problem={finish.problem} />
        <View style={styles.tray}>
          {current && <Shots shooting={shooting} />}
          {!current || full ? (
            <Hint text={t(full ? 'full' : 'hint')} />
          ) : (
            <View style={styles.choice}>
              <ChipGroup radio label={t('nextShot')}>
                <Chip
                  radio
                  label={addWords('nextPage')}
                  selected={!startsNotice}
                  onPress={() => setStartsNotice(false)}
                />
                <Chip
                  radio
                  label={addWords('nextNotice')}
                  selected={startsNotice}
                  onPress={() => setStartsNotice(true)}
                />
              </ChipGroup>
            </View>
          )}
        </View>
      </Lens>
      {gate.sheet}
      {discarding && (
        <Dialog
          danger
          title={t('discardTitle')}
          message={t('discardMessage', { count: drafts.flatMap(({ files }) => files).length })}
          confirmLabel={common('discard')}
          onConfirm={() => shooting.discard().then(() => setDiscarding(false))}
          onCancel={() => setDiscarding(false)}
        />
      )}
    </Screen>
  );
}

export function CameraScreen(): ReactNode {
  const { retake, page } = useLocalSearchParams<{ retake?: string; page?: string }>();
  return retake ? <Retake noticeId={retake} index={Number(page) || 0} /> : <Shoot />;
}

const styles = StyleSheet.create({
  /** As tall empty as filled, so that the preview keeps its frame after the first shot. */
  tray: { minHeight: 68 + TARGET, justifyContent: 'center' },
  hint: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
  choice: { alignItems: 'center', paddingHorizontal: SPACE.l },
  done: { paddingHorizontal: SPACE.xs },
});

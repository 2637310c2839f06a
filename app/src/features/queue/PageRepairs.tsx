import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useEngine } from '../../data/react/DataProvider';
import { problemText } from '../../i18n/problems';
import { pickImages, pickPdfs } from '../../platform/pickers';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/ThemeProvider';
import { SPACE } from '../../ui/theme';
import { useAction } from '../../ui/use-action';
import { refusalText } from '../add/refusals';
import { t } from './strings';
import { WaitingPicture } from './WaitingPicture';
import { filesOf, type Waiting } from './waiting';

/** The pages of a sheet that did not get through, each to be retaken, replaced or left out. */
export function PageRepairs({ waiting }: { waiting: Waiting }): ReactNode {
  const styles = useStyles();
  const { captures } = useEngine();
  const [refusal, setRefusal] = useState<string | null>(null);
  const { id, capture, notice } = waiting;
  const sourceType = (capture ?? notice)?.sourceType;
  const files = filesOf(waiting);
  const repair = useAction((perform: () => Promise<void>) => perform());
  const replace = async (index: number): Promise<void> => {
    const [file] = await (sourceType === 'pdf' ? pickPdfs() : pickImages(1));
    const refused = file ? refusalText(file) : null;
    setRefusal(refused);
    if (file && !refused) await captures.replacePage(id, index, file);
  };
  if (sourceType === 'text') return null;
  return (
    <View>
      {refusal && <Banner tone="red" message={refusal} />}
      <ProblemBanner problem={repair.problem} />
      {files.map((file, at) => {
        const { index, errorCode } = file;
        const page = sourceType === 'pdf' ? 'PDF' : t('page', { number: at + 1 });
        const button = (action: 'retake' | 'replace' | 'drop', onPress: () => void): ReactNode => (
          <Button
            variant="quiet"
            label={t(action)}
            fullLabel={t('pageAction', { action: t(action), page })}
            onPress={onPress}
          />
        );
        return (
          <View key={index} style={styles.row}>
            <WaitingPicture waiting={waiting} index={index} width={56} />
            <View style={styles.words}>
              <Text variant="strong">{page}</Text>
              {errorCode && files.length > 1 && (
                <Text variant="caption" tone="red">
                  {problemText(errorCode)}
                </Text>
              )}
              <Inline gap="xs" style={styles.buttons}>
                {sourceType !== 'pdf' && button('retake', () => router.push(`/camera?retake=${id}&page=${index}`))}
                {button('replace', () => repair.run(() => replace(index)))}
                {files.length > 1 && button('drop', () => repair.run(() => captures.dropPage(id, index)))}
              </Inline>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    gap: SPACE.m,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
    borderColor: colours.rule,
  },
  words: { flex: 1 },
  buttons: { marginLeft: -SPACE.m },
}));

import type { Href } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { newId } from '../../data/ids';
import type { PickedFile } from '../../data/ports';
import { useEngine } from '../../data/react/DataProvider';
import { Banner, ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useAction } from '../../ui/use-action';
import { useAdGate } from '../ads/use-ad-gate';
import { t as queueWords } from '../queue/strings';
import { PasteSheet } from './PasteSheet';
import { sift } from './refusals';
import { StackSorter } from './StackSorter';
import { sourceTypeOf } from './stack';
import { t } from './strings';

export interface Arrival {
  files: PickedFile[];
  /** Read only where there are no files. */
  text: string | null;
}

interface IntakeProps {
  arrival: Arrival;
  /** With the screen on which to follow what was added, or null where nothing was. */
  onEnd: (next: Href | null) => void;
}

/** Takes what was picked, shared, dropped or pasted to the queue, asking only what it must. */
export function Intake({ arrival, onEnd }: IntakeProps): ReactNode {
  const { captures } = useEngine();
  const gate = useAdGate();
  const [{ taken, refusals }] = useState(() => sift(arrival.files));
  const batch = useRef({ id: newId(), stored: new Set<PickedFile>() }).current;
  const needsNoQuestion = taken.length === 1 && !refusals.length;
  const close = (): void => onEnd(null);

  const add = useAction(async (notices: PickedFile[][]) => {
    const [only] = notices;
    if (only && notices.length === 1) {
      if (await gate.pass())
        onEnd(`/notice/${await captures.add({ sourceType: sourceTypeOf(only), files: only })}/processing`);
      else if (needsNoQuestion) close();
      return;
    }
    // A second try, after the device ran out of room, must not add the first sheets twice.
    for (const files of notices.filter((notice) => !notice.every((file) => batch.stored.has(file)))) {
      await captures.add({ sourceType: sourceTypeOf(files), files, batchId: batch.id });
      for (const file of files) batch.stored.add(file);
    }
    onEnd('/queue');
  });
  const begin = useEffectEvent(() => needsNoQuestion && add.run([taken]));
  useEffect(() => void begin(), []);

  const notes = (
    <>
      {refusals.map((refusal) => (
        <Banner key={refusal} tone="red" message={refusal} />
      ))}
      <ProblemBanner problem={add.problem} />
      {gate.sheet}
    </>
  );
  const shared = { busy: add.busy, onClose: close, children: notes };
  if (!arrival.files.length)
    return <PasteSheet arrived={arrival.text ?? ''} onAdd={(file) => add.run([[file]])} {...shared} />;
  if (taken.length && !needsNoQuestion) return <StackSorter files={taken} onAdd={add.run} {...shared} />;
  if (taken.length && !add.problem) return gate.sheet;
  return (
    <Sheet
      title={t('notAdded')}
      onClose={close}
      actions={<Button label={queueWords('chooseAnother')} onPress={close} />}
    >
      {notes}
    </Sheet>
  );
}

import * as ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { refusalOf, textFile } from '../../data/captures/intake';
import type { PickedFile } from '../../data/ports';
import { common } from '../../i18n/common';
import { readText } from '../../platform/clipboard';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/FormSheet';
import { TextField } from '../../ui/TextField';
import { t } from './strings';

interface PasteSheetProps {
  /** What another app handed over. */
  arrived: string;
  busy: boolean;
  onAdd: (file: PickedFile) => void;
  onClose: () => void;
  children: ReactNode;
}

export function PasteSheet({ arrived, busy, onAdd, onClose, children }: PasteSheetProps): ReactNode {
  const [text, setText] = useState(arrived);
  const [error, setError] = useState<string>();
  const change = (typed: string): void => {
    setText(typed);
    setError(undefined);
  };
  const paste = async (): Promise<void> => {
    const copied = await readText().catch(() => '');
    if (copied) change(text ? `${text}\n${copied}` : copied);
    else setError(t('pasteByHand'));
  };
  const add = (): void => {
    const file = textFile(text);
    if (!text.trim()) setError(common('required'));
    else if (refusalOf(file)) setError(t('textTooLong'));
    else onAdd(file);
  };
  return (
    <FormSheet
      title={t('pasteText')}
      unsaved={text.trim() !== '' && text !== arrived}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" icon={ClipboardPaste} label={t('paste')} onPress={paste} />
          <Button label={t('read')} busy={busy} onPress={add} />
        </>
      }
    >
      <TextField multiline label={t('text')} value={text} onChangeText={change} error={error} style={{ height: 220 }} />
      {children}
    </FormSheet>
  );
}

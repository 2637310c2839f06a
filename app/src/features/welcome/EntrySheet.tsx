import { type ReactNode, useState } from 'react';
import { problemText } from '../../i18n/problems';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useAction } from '../../ui/use-action';
import { t } from './strings';

interface EntrySheetProps {
  label: string;
  hint: string;
  kind: 'code' | 'address';
  initial?: string;
  onSubmit: (typed: string) => Promise<void>;
  onClose: () => void;
}

/** One line that only the server can judge: a code, or the server's own address. */
export function EntrySheet({ label, hint, kind, initial = '', onSubmit, onClose }: EntrySheetProps): ReactNode {
  const [typed, setTyped] = useState(initial);
  const submit = useAction(() => onSubmit(typed).then(onClose));
  const blank = typed.trim() === '';
  return (
    <Sheet
      title={label}
      onClose={onClose}
      actions={<Button label={t('proceed')} disabled={blank} busy={submit.busy} onPress={submit.run} />}
    >
      <TextField
        label={label}
        hint={hint}
        error={submit.problem ? problemText(submit.problem) : undefined}
        autoFocus
        autoCorrect={false}
        autoCapitalize={kind === 'code' ? 'characters' : 'none'}
        keyboardType={kind === 'code' ? 'ascii-capable' : 'url'}
        enterKeyHint="go"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => blank || submit.run()}
      />
    </Sheet>
  );
}

import { LIMITS } from '@otayori/core/limits';
import { plainCode } from '@otayori/core/links';
import { DisplayName, FamilyName } from '@otayori/core/wire/edits';
import { useForm } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useEngine } from '../../data/react/DataProvider';
import { useUser } from '../../data/react/session-hooks';
import { ProblemBanner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { textProps } from '../../ui/field-props';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { useAction } from '../../ui/use-action';
import { t } from './strings';

interface EntryFormOptions {
  way: 'create' | 'join';
  code?: string;
  /** Wraps the call that enters the family, for what must come before or after it. */
  around?: (enter: () => Promise<void>) => Promise<void>;
}

function codeError({ value }: { value: string }): string | undefined {
  return plainCode(value).length === LIMITS.inviteCodeLength
    ? undefined
    : t('codeLength', { length: LIMITS.inviteCodeLength });
}

/** The fields and the button with which a user creates or joins a family. */
export function useEntryForm({ way, code = '', around = (enter) => enter() }: EntryFormOptions): {
  fields: ReactNode;
  button: ReactNode;
} {
  const { session } = useEngine();
  const defaultValues = { displayName: useUser()?.displayName ?? '', name: '', code };
  const enter = useAction((values: typeof defaultValues) => {
    const displayName = values.displayName.trim() || undefined;
    return around(() =>
      way === 'create'
        ? session.createFamily({ name: values.name.trim(), displayName })
        : session.joinFamily({ code: plainCode(values.code), displayName }),
    );
  });
  const form = useForm({ defaultValues, canSubmitWhenInvalid: true, onSubmit: ({ value }) => enter.run(value) });
  const submit = (): void => void form.handleSubmit();
  return {
    button: <Button label={t(way)} busy={enter.busy} onPress={submit} />,
    fields: (
      <Stack>
        <ProblemBanner problem={enter.problem} />
        <form.Field name="name" validators={{ onSubmit: way === 'create' ? FamilyName : undefined }}>
          {(field) =>
            way === 'create' && (
              <TextField label={t('familyName')} placeholder={t('familyNameExample')} {...textProps(field)} />
            )
          }
        </form.Field>
        <form.Field name="code" validators={{ onSubmit: way === 'join' ? codeError : undefined }}>
          {(field) =>
            way === 'join' && (
              <TextField
                label={t('inviteCode')}
                hint={t('inviteCodeHint')}
                autoCapitalize="characters"
                autoCorrect={false}
                keyboardType="ascii-capable"
                {...textProps(field)}
              />
            )
          }
        </form.Field>
        <form.Field
          name="displayName"
          validators={{
            onSubmit: ({ value, fieldApi }) => (value.trim() ? fieldApi.parseValueWithSchema(DisplayName) : undefined),
          }}
        >
          {(field) => (
            <TextField
              label={t('yourName')}
              placeholder={t('yourNameExample')}
              hint={t('yourNameHint')}
              enterKeyHint="go"
              onSubmitEditing={submit}
              {...textProps(field)}
            />
          )}
        </form.Field>
      </Stack>
    ),
  };
}

import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';

interface NameChipsProps {
  label: string;
  hint?: string;
  /** Children or tags. */
  options: { id: string; name: string; color: string }[];
  chosen: string[];
  onSwitch: (id: string, on: boolean) => void;
  /** A chip that adds another. */
  children?: ReactNode;
}

export function NameChips({ label, hint, options, chosen, onSwitch, children }: NameChipsProps): ReactNode {
  return (
    <Field label={label} hint={hint}>
      <ChipGroup label={label}>
        {options.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            colour={color}
            selected={chosen.includes(id)}
            onPress={() => onSwitch(id, !chosen.includes(id))}
          />
        ))}
        {children}
      </ChipGroup>
    </Field>
  );
}

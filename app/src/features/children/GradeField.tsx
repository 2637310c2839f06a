import { OLDEST_GRADE, YOUNGEST_GRADE } from '@otayori/core/family/grades';
import * as GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useState } from 'react';
import { gradeName } from '../../i18n/wording';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field, PickerField } from '../../ui/Field';
import { Sheet } from '../../ui/Sheet';
import { t } from './strings';

const from = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step);

const STAGES = [
  { name: 'nursery', grades: from(YOUNGEST_GRADE, 0) },
  { name: 'elementary', grades: from(1, 6) },
  { name: 'secondary', grades: from(7, OLDEST_GRADE) },
] as const;

interface GradeFieldProps {
  value: number | null;
  onChange: (grade: number | null) => void;
  schoolYear: number;
}

export function GradeField({ value, onChange, schoolYear }: GradeFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const choose = (grade: number | null): void => {
    onChange(grade);
    setOpen(false);
  };
  return (
    <>
      <PickerField
        label={t('grade')}
        hint={t('gradeHint', { year: schoolYear })}
        text={value === null ? t('noGrade') : gradeName(value)}
        icon={GraduationCap}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={t('grade')}
          onClose={() => setOpen(false)}
          actions={<Button variant="secondary" label={t('noGrade')} onPress={() => choose(null)} />}
        >
          {STAGES.map(({ name, grades }) => (
            <Field key={name} label={t(name)}>
              <ChipGroup radio label={t(name)}>
                {grades.map((grade) => (
                  <Chip
                    key={grade}
                    radio
                    label={gradeName(grade)}
                    selected={grade === value}
                    onPress={() => choose(grade)}
                  />
                ))}
              </ChipGroup>
            </Field>
          ))}
        </Sheet>
      )}
    </>
  );
}

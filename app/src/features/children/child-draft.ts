import { gradeIn, OLDEST_GRADE } from '@otayori/core/family/grades';
import { ChildFields, type ChildPatch, type NewChild } from '@otayori/core/wire/edits';
import type { Child } from '@otayori/core/wire/rows';
import { changedFields } from '../../ui/changed-fields';

/** A child as the form shows it: in this school year, with its lists as text. */
export interface ChildDraft {
  name: string;
  color: string;
  grade: number | null;
  classNames: string;
  places: string;
}

const trimmed = (parts: string[]): string[] => parts.map((part) => part.trim()).filter(Boolean);

export const classNamesOf = (text: string): string[] => trimmed(text.split(/[,，、→]/));
export const placesOf = (text: string): string[] => [...new Set(trimmed(text.split(/[\n、]/)))];

export function draftOf(child: Child, schoolYear: number): ChildDraft {
  const grade = gradeIn(child, schoolYear);
  return {
    name: child.name,
    color: child.color,
    grade: grade !== null && grade > OLDEST_GRADE ? null : grade,
    classNames: child.classNames.slice(Math.max(0, schoolYear - child.schoolYear)).join('、'),
    places: child.places.join('\n'),
  };
}

export function fieldsOf(draft: ChildDraft, schoolYear: number): Omit<NewChild, 'id'> {
  return ChildFields.parse({
    ...draft,
    schoolYear,
    classNames: classNamesOf(draft.classNames),
    places: placesOf(draft.places),
  });
}

/** Grade and classes mean something only with their school year, so the three are sent together or not at all. */
export function patchOf(before: ChildDraft, after: ChildDraft, schoolYear: number): ChildPatch {
  const fields = fieldsOf(after, schoolYear);
  const patch = changedFields(fieldsOf(before, schoolYear), fields);
  const { grade, classNames } = fields;
  return 'grade' in patch || 'classNames' in patch ? { ...patch, schoolYear, grade, classNames } : patch;
}

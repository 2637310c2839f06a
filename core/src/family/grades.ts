import { type CalendarDate, schoolYearOf } from '../dates';
import { foldText } from '../search/fold';
import type { Audience } from '../wire/reading';
import type { Child } from '../wire/rows';

export const YOUNGEST_GRADE = -5;
export const OLDEST_GRADE = 12;

export function gradeIn(child: Child, schoolYear: number): number | null {
  return child.grade === null ? null : child.grade + schoolYear - child.schoolYear;
}

function classIn(child: Child, schoolYear: number): string | null {
  return child.classNames[schoolYear - child.schoolYear] ?? null;
}

export const gradeOn = (child: Child, date: CalendarDate): number | null => gradeIn(child, schoolYearOf(date));
export const classOn = (child: Child, date: CalendarDate): string | null => classIn(child, schoolYearOf(date));

/** ひよこ組, ひよこぐみ and ヒヨコ are one class. */
const classKey = (name: string): string => foldText(name).replace(/(組|ぐみ|くみ|くらす)(さん)?$/, '');

/** False only where the child is known to be outside every grade and class named: hiding a row needs certainty. */
export function fitsAudience(child: Child, audience: Audience | null, date: CalendarDate): boolean {
  if (!audience || !(audience.grades.length || audience.classes.length)) return true;
  const schoolYear = audience.schoolYear ?? schoolYearOf(date);
  const [grade, className] = [gradeIn(child, schoolYear), classIn(child, schoolYear)];
  const inGrades = audience.grades.some((named) => grade === null || named === grade);
  const inClasses = audience.classes.some((named) => className === null || classKey(named) === classKey(className));
  // 年長（ぞう組） names the same children twice, so whichever of the two is known of the child decides.
  if (audience.grades.length && audience.classes.length && (grade === null) !== (className === null)) {
    return grade === null ? inClasses : inGrades || audience.classes.length > audience.grades.length;
  }
  return inGrades || inClasses;
}

import { BARE_NAME, FORM, PAYMENT, WORK } from '../../language/paperwork';
import type { Finding, Notice } from '../finding';
import type { Occasions } from '../occasions';
import type { Statement } from '../outline/statement';
import { listedThings } from '../things/thing-lists';

/** The deadline that a list of papers stands under: that of its announcing sentence, or the only one of its section. */
function deadlineOver(statement: Statement, deadlines: readonly Finding[]): Finding | undefined {
  const inSection = deadlines.filter((each) => each.statement.section === statement.section);
  const labelled = inSection.filter(
    (each) => each.statement.label?.field === 'deadline' || BARE_NAME.test(each.name.text) || each.borrowedName,
  );
  const byDistance = (a: Finding, b: Finding): number =>
    Math.abs(a.statement.order - statement.order - 0.5) - Math.abs(b.statement.order - statement.order - 0.5);
  return inSection.find((each) => each.statement.order === statement.label?.lead) ?? labelled.sort(byDistance)[0];
}

/** Papers listed under 提出物, or after 次の書類を…, each due on the day that stands with the list. */
export function readPaperLists(notice: Notice, dated: readonly Finding[], occasions: Occasions): Finding[] {
  const deadlines = dated.filter(({ kind }) => kind === 'submit');
  return notice.statements
    .filter(
      ({ label, isSentence: isProse, row, days }) =>
        label?.field === 'handIn' &&
        !/方法|先/.test(label.span.text) &&
        !isProse &&
        !days.length &&
        (!row || row.label !== label),
    )
    .flatMap((statement) => {
      const deadline = statement.row ? undefined : deadlineOver(statement, deadlines);
      const day = deadline?.day ?? occasions.of(statement, '')?.day ?? null;
      return listedThings(statement.span)
        .filter(
          ({ name }) =>
            statement.row ||
            FORM.test(name.text) ||
            WORK.test(name.text) ||
            PAYMENT.test(name.text) ||
            (statement.line.bullet && deadline),
        )
        .map(
          ({ name, notes }): Finding => ({
            kind: 'submit',
            name,
            notes,
            statement,
            day: day && { ...day, endDate: null },
            times: deadline?.times ?? [],
          }),
        );
    });
}

import { findAmounts } from '../../language/amounts';
import { PAST } from '../../language/cues';
import { PAYMENT } from '../../language/paperwork';
import type { Finding, Notice } from '../finding';

/** 教材費 in 5月分教材費引落 */
const FEE_NAME = /(?:(?![分の])[\p{L}ー])+?[費代料]金?|月謝|積立金/u;
/** What may stand between a fee and its sum: 教材費は、合計3,480円. */
const LEADS_TO_SUM = /^[ はが、:(]*(?:合計|計|一人|1人)? ?$/;

/** Gives a payment the sum that the notice states for the same fee elsewhere, if it states only one. */
export function addFees(findings: readonly Finding[], { statements }: Notice): void {
  const sums = statements
    .filter(({ span }) => !PAST.test(span.text))
    .flatMap(({ span, label }) =>
      findAmounts(span.text).map(({ start, yen }) => ({
        yen,
        lead: `${label?.span.text ?? ''}${span.text.slice(0, start)}`,
      })),
    );
  for (const finding of findings.filter(({ kind, amountYen }) => kind === 'submit' && amountYen === undefined)) {
    const fee = FEE_NAME.exec(finding.name.text)?.[0];
    if (!fee || !PAYMENT.test(fee)) continue;
    const stated = sums.filter(({ lead }) => lead.includes(fee));
    const [first] = stated;
    if (first && stated.every(({ yen }) => yen === first.yen) && LEADS_TO_SUM.test(first.lead.split(fee).at(-1) ?? ''))
      finding.amountYen = first.yen;
  }
}

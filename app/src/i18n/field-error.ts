import { common } from './common';

interface Issue {
  message: string;
  code?: string;
  origin?: string;
  maximum?: number | bigint;
}

/** Words the first complaint of one of core's schemas, whose own messages are for programmers. */
export function fieldError(issues: readonly (Issue | undefined)[] | undefined): string | undefined {
  const issue = issues?.[0];
  if (!issue) return undefined;
  if (issue.origin === 'array' && issue.code === 'too_big') return common('tooMany', { most: Number(issue.maximum) });
  if (issue.origin !== 'string') return common('invalid');
  if (issue.code === 'too_small') return common('required');
  return issue.code === 'too_big' ? common('tooLong', { most: Number(issue.maximum) }) : common('invalid');
}

import { sql } from 'drizzle-orm';
import type { Tx } from '../database/database';

/**
 * Fair queuing through pg-boss's priority, which falls as a job's turn gets later. A group's job comes one turn after
 * the group's last; a group with nothing waiting joins the turn that is being served, ahead of everyone's backlog.
 */
export async function nextPriority(tx: Tx, queue: string, group: string): Promise<number> {
  const { rows } = await tx.execute<{ priority: number }>(sql`
    select least(
      coalesce(min(priority) filter (where state = 'active'), max(priority), 0),
      min(priority) filter (where group_id = ${group}) - 1
    ) as priority
    from pgboss.job where name = ${queue} and state <= 'active'`);
  return rows[0]?.priority ?? 0;
}

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventually, type Member, readNotice, restart, useHousehold } from '../../../test/engine/household';
import type { Fate } from '../../../test/engine/test-device';

const { newMember, server } = useHousehold({ env: { OTAYORI_ADS: 'off' } });

const DAY_MS = 86_400_000;
/** Far more than a request's time in transit, so that the order of two edits is never in doubt. */
const STEP_MS = 60_000;
const DEVICES = 3;

const row = fc.nat(1);
const edit = fc.oneof(
  { weight: 3, arbitrary: fc.record({ does: fc.constant('title'), row }) },
  { weight: 2, arbitrary: fc.record({ does: fc.constant('note'), row }) },
  { weight: 2, arbitrary: fc.record({ does: fc.constant('done'), row, on: fc.boolean() }) },
  fc.record({ does: fc.constant('tag'), on: fc.boolean() }),
  fc.record({ does: fc.constantFrom('add', 'delete', 'restore', 'confirm') }),
  { weight: 3, arbitrary: fc.record({ does: fc.constantFrom('sync', 'restart') }) },
);
const fates = fc.array(fc.constantFrom<Fate>('delivered', 'delivered', 'answerLost', 'dropped'), { size: 'small' });
const steps = fc.array(fc.record({ who: fc.nat(DEVICES - 1), edit, fates }), { minLength: 12, maxLength: 30 });
const skews = fc.array(fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS }), { minLength: DEVICES, maxLength: DEVICES });

function stateOf({ app }: Member) {
  const { views } = app.replica.rows;
  const items = [...views.allItems().items].sort((a, b) => a.id.localeCompare(b.id));
  return { items, notices: views.notices(), tags: views.tags() };
}

/** Requests meet these fates in turn, and after them none gets through. */
async function syncThrough({ app, device }: Member, fates: Fate[]) {
  const left = [...fates];
  device.fateOf = () => left.shift() ?? 'dropped';
  await app.refresh();
  device.fateOf = () => 'dropped';
  // Waits for a retry that is still on its way: the next step's jump of the clock would count as its time in transit.
  await app.sync.send();
}

test('devices with skewed clocks, lost answers and shuffled offline edits converge on the last write of each field', async () => {
  const founder = await newMember();
  const members = [founder, await newMember(founder), await newMember(founder)];
  const noticeId = await readNotice(founder);
  let passedMs = 0;

  await fc.assert(
    fc.asyncProperty(
      steps,
      skews,
      fc.shuffledSubarray([...members.keys()], { minLength: DEVICES }),
      async (steps, skews, returning) => {
        const [first = '', second = '', doomed = ''] = ['水筒', '帽子', '雨具'].map((title) =>
          founder.app.edits.addItem({ kind: 'bring', title, noticeId }),
        );
        const expected: Record<string, object> = { [first]: {}, [second]: {} };
        const tagName = `Piano ${passedMs}`;
        const added: string[] = [];
        for (const { app } of members) await app.refresh();
        for (const { device } of members) device.visible.set(false);
        for (const { device } of members) device.fateOf = () => 'dropped';

        for (const [index, { who, edit, fates }] of steps.entries()) {
          passedMs += STEP_MS;
          await server().moveClock(STEP_MS);
          for (const [at, { device }] of members.entries()) device.skewMs = passedMs + (skews[at] ?? 0);
          const member = members[who] as Member;
          const { edits } = member.app;
          if ('row' in edit) {
            const id = edit.row ? second : first;
            const patch = { [edit.does]: edit.does === 'done' ? edit.on : `${edit.does} ${index}` };
            edits.patchItem(id, patch);
            expected[id] = { ...expected[id], ...patch };
          } else if (edit.does === 'tag') {
            edits.patchNotice(noticeId, { tags: { [edits.addTag({ name: tagName, color: '#2a6f5b' })]: edit.on } });
          } else if (edit.does === 'add') added.push(edits.addItem({ kind: 'event', title: `item ${index}` }));
          else if (edit.does === 'delete') edits.deleteItem(doomed);
          else if (edit.does === 'restore') edits.restoreItem(doomed);
          else if (edit.does === 'confirm') edits.confirmNotice(noticeId);
          await syncThrough(member, edit.does === 'sync' ? fates : []);
          if (edit.does === 'restart') await restart(member);
        }

        for (const { app, device } of returning.flatMap((at) => members[at] ?? [])) {
          device.fateOf = () => 'delivered';
          await app.refresh();
        }
        for (const { app } of members) await app.refresh();
        for (const member of members) {
          await eventually(() => expect(member.app.outbox.store.getState()).toEqual([]));
          await member.app.replica.loadRest();
          expect(stateOf(member)).toEqual(stateOf(founder));
        }
        const { rows } = founder.app.replica;
        for (const [id, fields] of Object.entries(expected)) expect(rows.get('items', id)).toMatchObject(fields);
        for (const id of added) expect(rows.get('items', id)).toBeDefined();
        expect(rows.views.tags().filter(({ name }) => name === tagName).length).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 12), endOnFailure: true },
  );
}, 600_000);

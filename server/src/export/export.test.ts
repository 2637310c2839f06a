import { randomUUID } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { call, newFamily } from '../../test/people';
import { useServer } from '../../test/scripted-reader';

const server = useServer();

const eventsIn = (text) =>
  new ICAL.Component(ICAL.parse(String(text))).getAllSubcomponents('vevent').map((event) => new ICAL.Event(event));

describe('the calendar feed', () => {
  const feedEvents = async ({ url }) => eventsIn((await call(server, `GET ${url}`)).body);

  test('places times in the family’s zone, keeps text as text, and keeps ids when a date moves', async () => {
    const mother = await newFamily(server, { timeZone: 'America/New_York' });
    const title = `授業参観; 懇談会, ${'長い題'.repeat(30)}\r\nEND:VEVENT`;
    const items = [
      { kind: 'event', title, date: '2026-07-01', time: '09:30' },
      { kind: 'submit', title: '参加票', date: '2026-06-20' },
      { title: '日付なし', date: null },
    ];
    const notice = await mother.addNotice(server.paper({ items }));
    const feed = await mother.ok('POST /calendar-feeds', {});
    const [deadline, visit, ...others] = await feedEvents(feed);
    expect(others).toEqual([]);
    expect([deadline.startDate.toString(), deadline.endDate.toString()]).toEqual(['2026-06-20', '2026-06-21']);
    expect(visit.startDate.toJSDate().toISOString()).toBe('2026-07-01T13:30:00.000Z');
    expect(visit.summary).toContain(title.replace('\r', ''));

    await mother.ok(`PATCH /items/${notice.items[0].id}`, { date: '2026-12-01' });
    const moved = (await feedEvents(feed)).find(({ uid }) => uid === visit.uid);
    expect(moved.startDate.toJSDate().toISOString()).toBe('2026-12-01T14:30:00.000Z');
    await mother.ok(`DELETE /notices/${notice.id}`);
    expect(await feedEvents(feed)).toEqual([]);
  });

  test('for one child leaves out a sibling’s items, and ends when it is revoked', async () => {
    const mother = await newFamily(server);
    const child = (name) =>
      mother.ok('POST /children', {
        id: randomUUID(),
        name,
        color: '#2a6f5b',
        schoolYear: 2026,
        grade: 1,
        classNames: [],
        places: [],
      });
    const [hana, taro] = [await child('はな'), await child('たろう')];
    for (const [title, childIds] of [
      ['遠足', [hana.id]],
      ['試合', [taro.id]],
    ]) {
      await mother.ok('POST /items', { id: randomUUID(), kind: 'event', title, date: '2026-06-01', childIds });
    }
    const feed = await mother.ok('POST /calendar-feeds', { childId: hana.id });
    expect((await feedEvents(feed)).map(({ summary }) => summary)).toEqual(['[はな] 遠足']);
    expect(await mother.ok('GET /calendar-feeds')).toEqual({ feeds: [feed] });
    await mother.ok(`DELETE /calendar-feeds/${feed.id}`);
    expect((await call(server, `GET ${feed.url}`)).status).toBe(404);
  });
});

describe('the export', () => {
  test('holds every original under a safe name, the rows and the calendar, and no way into the family', async () => {
    const mother = await newFamily(server);
    const father = await mother.invite();
    const files = [
      server.paper({ title: '../../etc/CON:遠足?' }),
      server.paper({ title: '../../etc/CON:遠足?' }),
      server.paper(),
    ];
    const added = [];
    for (const file of files) added.push(await mother.addNotice(file));
    await mother.ok(`DELETE /notices/${added[2].id}`);
    await mother.ok('POST /items', { id: randomUUID(), kind: 'submit', title: '集金', date: '2026-06-01' });

    const zip = unzipSync((await call(server, `GET ${(await father.ok('POST /export/links')).url}`)).body);
    const text = strFromU8(zip['otayori.json']);
    const { notices, itemsWithoutPaper, members } = JSON.parse(text);
    expect(notices.map(({ files }) => Buffer.from(zip[files[0].path])).reverse()).toEqual(files);
    expect(Object.keys(zip)).toHaveLength(5);
    expect(notices[2]).toMatchObject({
      items: [{ title: '水筒' }],
      files: [{ path: `notices/2025-05-02 etc CON 遠足 ${added[0].id}/2025-05-02 etc CON 遠足.jpg` }],
    });
    expect(notices[0].files[0].path).toMatch(/^trash\//);
    expect([itemsWithoutPaper.length, members.length, eventsIn(strFromU8(zip['calendar.ics'])).length]).toEqual([
      1, 2, 3,
    ]);
    expect(text).not.toContain(mother.family.inviteCode);
  });

  test('of a family with nothing yet is a whole ZIP', async () => {
    const zip = unzipSync(await (await newFamily(server)).ok('GET /export'));
    expect(JSON.parse(strFromU8(zip['otayori.json']))).toMatchObject({ family: { name: 'Tanaka-ke' }, notices: [] });
  });
});

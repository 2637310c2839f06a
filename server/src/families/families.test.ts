import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { call, newCredential, newFamily, Person } from '../../test/people';
import { useServer } from '../../test/scripted-reader';
import { familyPrefix } from '../storage/keys';

const server = useServer();
const DAY = 86_400_000;
const newcomer = () => new Person(server).signIn();
const tag = (name) => ({ id: randomUUID(), name, color: '#2a6f5b' });

async function storedFiles({ family }) {
  const keys = [];
  for await (const { key } of server.services.storage.list(familyPrefix(family.id))) keys.push(key);
  return keys;
}

test('a double tap on “Create family” makes one family, and both calls get it', async () => {
  const owner = await newcomer();
  const answers = await Promise.all([1, 2, 3].map(() => owner.ok('POST /families', { name: 'Tanaka-ke' })));
  expect(answers).toEqual(Array(3).fill((await owner.pull()).family));
});

describe('invites', () => {
  test('a code is good for seven days, and only the owner can make a new one', async () => {
    const owner = await newFamily(server);
    const [early, late] = [await newcomer(), await newcomer()];
    server.moveClock(7 * DAY - 60_000);
    await early.ok('POST /families/join', { code: ` ${owner.family.inviteCode.toLowerCase()} ` });
    server.moveClock(60_000);
    expect((await (await late.signIn()).call('POST /families/join', { code: owner.family.inviteCode })).body).toEqual({
      code: 'CODE_EXPIRED',
      message: 'Code expired',
    });
    expect(await early.refusal('POST /family/invite-code')).toBe('OWNER_ONLY');
    const { inviteCode } = await owner.ok('POST /family/invite-code');
    expect((await late.ok('POST /families/join', { code: inviteCode })).id).toBe(owner.family.id);
  });

  test('of ten who join at once, seven get in', async () => {
    const owner = await newFamily(server);
    const guests = await Promise.all(Array.from({ length: 10 }, newcomer));
    const answers = await Promise.all(
      guests.map((guest) => guest.call('POST /families/join', { code: owner.family.inviteCode })),
    );
    expect(answers.filter(({ code }) => code).map(({ body }) => body)).toEqual(
      Array(3).fill({ code: 'FAMILY_FULL', message: 'Family is full' }),
    );
    expect((await owner.pull()).members).toHaveLength(8);
  });

  test('a user belongs to one family, however the requests race', async () => {
    const [first, second, user] = [await newFamily(server), await newFamily(server), await newcomer()];
    const refusals = await Promise.all([
      user.refusal('POST /families/join', { code: first.family.inviteCode }),
      user.refusal('POST /families/join', { code: second.family.inviteCode }),
      user.refusal('POST /families', { name: 'Sato-ke' }),
    ]);
    expect(refusals.filter(Boolean)).toEqual(['ALREADY_IN_FAMILY', 'ALREADY_IN_FAMILY']);
  });

  test('a closed server takes no new family, and new users only while an invite is live', async () => {
    const owner = await newFamily(server);
    server.services.settings.signUpOpen = false;
    onTestFinished(() => void Object.assign(server.services.settings, { signUpOpen: true }));
    await owner.invite();
    expect(await (await newcomer()).refusal('POST /families', { name: 'Sato-ke' })).toBe('SIGN_UP_CLOSED');
    server.moveClock(7 * DAY);
    expect((await call(server, 'POST /auth/signin', { sub: newCredential() })).code).toBe('SIGN_UP_CLOSED');
    expect((await owner.signIn()).user.familyId).toBe(owner.family.id);
  });

  test.each([{ name: '' }, { name: 'x'.repeat(41) }, { name: 'a\0b' }, { name: 'a', timeZone: 'Mars/Olympus' }])(
    '%j is no family',
    async (family) => {
      expect(await (await newcomer()).refusal('POST /families', family)).toBe('INVALID_INPUT');
    },
  );
});

describe('leaving', () => {
  test('removing a member changes the code, and frees what was assigned to them', async () => {
    const owner = await newFamily(server);
    const member = await owner.invite();
    await member.ok('POST /items', { id: randomUUID(), kind: 'submit', title: '集金', assigneeId: member.user.id });
    const { cursor } = await owner.pull();
    expect(await member.refusal(`DELETE /family/members/${owner.user.id}`)).toBe('OWNER_ONLY');
    await owner.ok(`DELETE /family/members/${member.user.id}`);
    expect(await member.refusal('POST /families/join', { code: owner.family.inviteCode })).toBe('CODE_UNKNOWN');
    expect(await owner.pull(cursor)).toMatchObject({ members: [{ id: owner.user.id }], items: [{ assigneeId: null }] });
  });

  test('when the owner leaves, the longest-standing member takes over', async () => {
    const older = await newcomer();
    const owner = await newFamily(server);
    const senior = await owner.invite();
    await older.ok('POST /families/join', { code: owner.family.inviteCode });
    await owner.ok('POST /family/leave');
    expect((await older.pull()).family.ownerId).toBe(senior.user.id);
  });

  test('the last member must agree to the family’s deletion, which takes its files', async () => {
    const owner = await newFamily(server);
    await owner.addNotice(server.paper());
    expect(await owner.refusal('POST /family/leave')).toBe('LAST_MEMBER');
    expect(await storedFiles(owner)).not.toEqual([]);
    await owner.ok('POST /family/leave', { deleteFamily: true });
    expect(await storedFiles(owner)).toEqual([]);
    expect((await owner.ok('GET /me')).user.familyId).toBeNull();
  });

  test('a deleted account leaves its notices to the family, and the last one takes everything', async () => {
    const owner = await newFamily(server);
    const member = await owner.invite();
    const { id } = await owner.addNotice(server.paper());
    await owner.ok(`POST /notices/${id}/seen`);
    const { cursor } = await member.pull();
    await owner.ok('DELETE /me');
    expect((await call(server, 'POST /auth/signin', { sub: owner.sub })).code).toBe('DEVICE_REVOKED');
    expect(await member.pull(cursor)).toMatchObject({
      family: { ownerId: member.user.id },
      notices: [{ id, createdBy: null, seenBy: [] }],
    });
    await member.ok('DELETE /me');
    expect(await storedFiles(owner)).toEqual([]);
  });
});

describe('tags and children', () => {
  test('tags created under one name merge, and either id tags a notice', async () => {
    const mother = await newFamily(server);
    const [hers, his] = [tag('Piano'), tag('ｐｉａｎｏ')];
    await mother.ok('POST /tags', hers);
    expect(await mother.ok('POST /tags', his)).toMatchObject(hers);
    expect(await mother.ok('POST /tags', his)).toMatchObject(hers);
    const { id } = await mother.addNotice(server.paper());
    expect((await mother.ok(`PATCH /notices/${id}`, { tags: { [his.id]: true } })).tagIds).toEqual([hers.id]);
  });

  test('a tag cannot be renamed to a taken name, but its own may change case', async () => {
    const mother = await newFamily(server);
    const [piano, swimming] = [await mother.ok('POST /tags', tag('Piano')), await mother.ok('POST /tags', tag('Swim'))];
    expect(await mother.refusal(`PATCH /tags/${swimming.id}`, { name: 'PIANO' })).toBe('NAME_TAKEN');
    expect((await mother.ok(`PATCH /tags/${piano.id}`, { name: 'PIANO' })).name).toBe('PIANO');
  });

  test('deleting a tag or a child takes it off its notices, and a late edit does not put it back', async () => {
    const mother = await newFamily(server);
    const piano = await mother.ok('POST /tags', tag('Piano'));
    const hana = await mother.ok('POST /children', {
      ...tag('はな'),
      schoolYear: 2026,
      grade: 3,
      classNames: [],
      places: [],
    });
    expect((await mother.ok(`PATCH /children/${hana.id}`, { grade: 4 })).grade).toBe(4);
    const { id, items } = await mother.addNotice(server.paper());
    const both = { tags: { [piano.id]: true }, children: { [hana.id]: true } };
    await mother.ok(`PATCH /notices/${id}`, both);
    await mother.ok(`PATCH /items/${items[0].id}`, { childIds: [hana.id] });
    const { cursor } = await mother.pull();

    await mother.ok(`DELETE /tags/${piano.id}`);
    await mother.ok(`DELETE /children/${hana.id}`);
    const bare = { tagIds: [], childIds: [] };
    expect(await mother.pull(cursor)).toMatchObject({
      notices: [bare],
      items: [{ childIds: [] }],
      tags: [{ deletedAt: expect.any(String) }],
    });
    expect(await mother.ok(`PATCH /notices/${id}`, { ...both, title: '発表会' })).toMatchObject({
      ...bare,
      title: '発表会',
    });
    expect(await mother.refusal(`PATCH /tags/${piano.id}`, { name: 'x' })).toBe('DELETED');
  });
});

import { randomUUID } from 'node:crypto';
import { createdItem } from '../src/apply';

const AT = '2026-05-01T00:00:00.000Z';

export const anItem = (fields = {}) => ({
  ...createdItem({ id: randomUUID(), kind: 'event', title: '遠足' }, 'family', { userId: 'mother', at: AT }),
  source: 'ai',
  ...fields,
});

export const aNotice = (fields = {}) => ({
  id: randomUUID(),
  title: '遠足のお知らせ',
  issuer: 'さくら小学校',
  status: 'confirmed',
  childIds: [],
  tagIds: [],
  audience: null,
  fullText: '',
  noticeDate: null,
  capturedOn: '2026-05-01',
  deletedAt: null,
  ...fields,
});

export const aChild = (name, fields = {}) => ({
  id: randomUUID(),
  name,
  schoolYear: 2026,
  grade: null,
  classNames: [],
  places: [],
  createdAt: AT,
  ...fields,
});

export const household = (notices = [], children = []) => ({
  notices: new Map(notices.map((notice) => [notice.id, notice])),
  children,
});

export const forGrades = (...grades) => ({ grades, classes: [], schoolYear: null });

import { randomUUID } from 'node:crypto';
import { fixture } from './test';

/** May 2026 for a family with a third-grader and a nursery child, from two invented notices that the reader reads. */
export async function addSchoolMonth(phone) {
  const ren = await phone.addChild('れん', { color: '#4a94d1', grade: 3, places: ['桜堤小学校'] });
  const hana = await phone.addChild('はな', { color: '#e0705a', grade: -1, places: ['こもれびの丘保育園'] });
  const newsletter = await phone.addNotice([fixture('notices/grade3-may-newsletter.pdf')]);
  const excursion = await phone.addNotice([fixture('notices/excursion-two-pages.pdf')]);
  return { ren, hana, newsletter, excursion };
}

export const addItem = (phone, fields) => phone.api('POST', '/items', { id: randomUUID(), ...fields });

export const addTag = (phone, name, color = '#5a9e5d') => phone.api('POST', '/tags', { id: randomUUID(), name, color });

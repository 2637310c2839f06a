import type { Routes } from '../http/routes';
import { createFoldedFamilies } from './folded-families';
import { search } from './search';

export function searchRoutes(): Pick<Routes, 'GET /search'> {
  const families = createFoldedFamilies();
  return { 'GET /search': async (member, { query }) => ({ results: await search(families, member, query.q) }) };
}

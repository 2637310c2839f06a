import { defineConfig } from 'drizzle-kit';

// Paths are from the repository's root: `npm run migration`.
export default defineConfig({ dialect: 'postgresql', schema: 'server/src/schema/*.ts', out: 'server/migrations' });

import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
  schema: './src/services/database/schema.ts',
  out: './src/services/database/migrations',
});

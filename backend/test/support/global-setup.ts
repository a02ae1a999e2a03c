import { openDatabase } from '../../dist/common/open-database.js';
import { databaseOptions } from '../../dist/config/database.js';
import { createDatabase, dropDatabase } from './database.js';

/** Migrates one template, which each test file clones. */
export default async function setUp(project) {
  const url = await createDatabase();
  await (await openDatabase(databaseOptions(url))).destroy();
  project.provide('templateUrl', url);
  return () => dropDatabase(url);
}

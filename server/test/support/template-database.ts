import {createDatabase, dropDatabase, scratchDatabaseUrl} from '../../../dev/server/databases.ts';
import {migrate} from '../../src/database/migrate.ts';

/** Migrates once; each test file then starts from a copy. */
export default async function setUp(project) {
  const templateUrl = scratchDatabaseUrl();
  await createDatabase(templateUrl);
  await migrate(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}

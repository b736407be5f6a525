import {beforeAll} from 'vitest';
import {testLogins} from '../../../dev/demo/logins.ts';
import {seedDemoCompany} from '../../../dev/demo/seed.ts';
import {testCompany} from './test-company.ts';

const SEEDING_MS = 300_000;

/** A test company with rows of every kind, and in `people` a signed-in user for each role. */
export function demoCompany() {
  const company = testCompany();
  beforeAll(async () => {
    await seedDemoCompany(company.server, company.clock);
    company.people = {};
    for (const [role, {email}] of Object.entries(testLogins))
      company.people[role] = await company.signIn(email);
  }, SEEDING_MS);
  return company;
}

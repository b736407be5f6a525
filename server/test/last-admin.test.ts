import {expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();

const removals = {
  suspend:
    async ({id}) =>
    by =>
      by.patch(`/users/${id}`, {status: 'suspended'}),
  demote:
    async ({id}) =>
    by =>
      by.patch(`/users/${id}`, {role: 'mechanic', regionId: company.region.id}),
  async erase(user) {
    const {id} = await user.post('/deletion-requests');
    return by => by.post(`/deletion-requests/${id}/complete`);
  },
};

test.each(Object.entries(removals))('nobody can %s the last active admin', async (_, prepare) => {
  const remove = await prepare(company.admin);
  await expect(remove(company.admin)).rejects.toMatchObject({code: 'last_admin'});
});

test.each(Object.entries(removals))(
  'of two admins who %s each other at once, one remains',
  async (_, prepare) => {
    for (let round = 0; round < 5; round++) {
      const admins = [company.admin, await company.addUser('admin')];
      const removeOther = [await prepare(admins[1]), await prepare(admins[0])];
      const {answers, refusals} = await atOnce(2, index =>
        removeOther[index](admins[index]).then(() => admins[index]),
      );

      expect(answers).toHaveLength(1);
      expect(refusals[0].status).toBeLessThan(500);
      [company.admin] = answers;
      expect(await company.admin.all('/users', {role: 'admin', status: 'active'})).toHaveLength(1);
    }
  },
);

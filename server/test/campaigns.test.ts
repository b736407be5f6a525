import {expect, test} from 'vitest';
import {atOnce} from './support/client.ts';
import {dayFromToday} from './support/company.ts';
import {addApprovedCampaign, draftCampaign} from './support/news.ts';
import {testCompany} from './support/test-company.ts';

const company = testCompany();

const shows = async (user, {id}) => (await user.all('/news')).some(item => item.id === id);
const step = ({id}, name) => company.admin.post(`/campaigns/${id}/${name}`);
const edit = ({id}, changes) => company.admin.patch(`/campaigns/${id}`, changes);
const decide = ({id}, decision) =>
  company.admin.post(`/approvals/campaigns/${id}`, {decision, reason: 'Wrong picture'});

test('a banner and its picture are seen only while approved', async () => {
  const mechanic = await company.addUser('mechanic');
  const campaign = await draftCampaign(company);
  const seen = async () => [
    await shows(mechanic, campaign),
    (await mechanic.fetch(campaign.imageUrl)).ok,
  ];

  await expect(decide(campaign, 'approve')).rejects.toMatchObject({code: 'campaign_not_submitted'});
  await step(campaign, 'submit');
  expect(await company.admin.all('/approvals/campaigns')).toMatchObject([{id: campaign.id}]);
  await expect(edit(campaign, {title: 'Other'})).rejects.toMatchObject({
    code: 'campaign_submitted',
  });
  expect(await seen()).toEqual([false, false]);

  expect(await decide(campaign, 'reject')).toMatchObject({
    status: 'rejected',
    decisionReason: 'Wrong picture',
  });
  expect(await edit(campaign, {title: 'Better'})).toEqual({...campaign, title: 'Better'});
  await step(campaign, 'submit');
  await decide(campaign, 'approve');
  expect(await seen()).toEqual([true, true]);

  await step(campaign, 'withdraw');
  expect(await seen()).toEqual([false, false]);
  expect(await company.admin.all('/audit', {recordId: campaign.id})).toHaveLength(7);
});

test('a banner shows in its regions, from the start of its first day to the end of its last', async () => {
  const {id: regionId} = await company.addRegion();
  const [inside, outside] = [
    await company.addUser('mechanic', {regionId}),
    await company.addUser('mechanic'),
  ];
  const campaign = await addApprovedCampaign(company, {
    regionIds: [regionId],
    startAt: dayFromToday(2),
    endAt: dayFromToday(3),
  });
  const shownAt = (days, time, user = inside) => {
    company.clock.moveTo(`${dayFromToday(days)}T${time}:00+05:30`);
    return shows(user, campaign);
  };

  expect(campaign).toMatchObject({timing: 'upcoming', lastDay: dayFromToday(3)});
  expect(await shownAt(1, '23:59')).toBe(false);
  await inside.put('/news/read', {until: company.clock.now()});
  expect(await shownAt(2, '00:00')).toBe(true);
  expect(await inside.get('/news/unread')).toEqual({count: 1});
  expect(await shownAt(2, '00:00', outside)).toBe(false);
  expect(await shownAt(3, '23:59')).toBe(true);
  expect(await shownAt(4, '00:00')).toBe(false);
});

test('dates may be instants, must be in order, and must not have passed', async () => {
  const dates = {startAt: '2020-01-01T04:30:00.000Z', endAt: '2020-01-31T18:35:00.000Z'};
  const past = await draftCampaign(company, dates);
  expect(past).toMatchObject({...dates, lastDay: '2020-02-01'});
  await expect(step(past, 'submit')).rejects.toMatchObject({code: 'campaign_ended'});
  await expect(edit(past, {endAt: '2019-12-31'})).rejects.toMatchObject({
    details: [{field: 'endAt', code: 'ends_before_start'}],
  });
});

test('of racing decisions one wins and the others are told', async () => {
  const campaign = await step(await draftCampaign(company), 'submit');
  const {answers, refusals} = await atOnce(6, index =>
    decide(campaign, index % 2 ? 'approve' : 'reject'),
  );
  expect(answers).toHaveLength(1);
  expect(refusals.map(({code}) => code)).toEqual(Array(5).fill('already_decided'));
});

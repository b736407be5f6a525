import {dayFromToday} from './company.ts';

/** To everyone and in the app only, unless told otherwise. */
export const broadcast = (company, fields) =>
  company.admin.post('/broadcasts', {
    title: `Announcement ${++company.count}`,
    body: 'The warehouse is closed on Saturday.',
    roles: [],
    regionIds: [],
    push: false,
    ...fields,
  });

/** A draft for every region, from today for a week, unless told otherwise. */
export const draftCampaign = async (company, fields) =>
  company.admin.post('/campaigns', {
    title: `Campaign ${++company.count}`,
    imageUrl: await company.addPhoto(company.admin),
    regionIds: [],
    startAt: dayFromToday(),
    endAt: dayFromToday(7),
    ...fields,
  });

export async function addApprovedCampaign(company, fields) {
  const {id} = await draftCampaign(company, fields);
  await company.admin.post(`/campaigns/${id}/submit`);
  return company.admin.post(`/approvals/campaigns/${id}`, {decision: 'approve'});
}

import {dayFromToday} from './company.ts';

/** A mechanics' rule that is in force from today, unless told otherwise. */
export const addRule = ({admin}, fields) =>
  admin.post('/reward-rules', {
    role: 'mechanic',
    pointsPerScan: 0,
    validFrom: dayFromToday(),
    ...fields,
  });

export const addIncentive = (company, fields) =>
  company.admin.post('/incentives', {
    title: `Reward ${++company.count}`,
    pointsCost: 50,
    stock: 5,
    ...fields,
  });

export const adjustPoints = ({admin}, user, delta, reason = 'Opening balance') =>
  admin.post('/points/adjustments', {userId: user.id, delta, reason});

export async function addMechanicWithPoints(company, points, fields) {
  const mechanic = await company.addUser('mechanic', fields);
  await adjustPoints(company, mechanic, points);
  return mechanic;
}

import {
  type Claim,
  claimRoutes,
  type ClaimStatus,
  incentiveRoutes,
  pointsRoutes,
  rewardRuleRoutes,
  scanRoutes,
  type User,
} from '@brakeline/contract';
import {type DemoCompany, DAYS_OF_TRADE} from './company.ts';
import {drawPart} from './part-pictures.ts';
import {drawReward, type RewardDrawing} from './reward-pictures.ts';

async function addRules({stage, admin, products}: DemoCompany): Promise<void> {
  const validFrom = stage.clock.today();
  const {create} = rewardRuleRoutes;
  await stage.call(admin, create, {role: 'mechanic', pointsPerScan: 20, validFrom});
  await stage.call(admin, create, {
    role: 'retailer',
    pointsPerScan: 0,
    pointsPerOrderValue: 50,
    validFrom,
  });
  // One offer that has ended, one that is running and one to come.
  for (const [index, product] of products.slice(0, 3).entries()) {
    const month = stage.present.plus({months: index - 1});
    await stage.call(admin, create, {
      role: 'mechanic',
      productId: product.id,
      pointsPerScan: 40,
      validFrom: month.startOf('month').toFormat('yyyy-MM-dd'),
      validTo: month.endOf('month').toFormat('yyyy-MM-dd'),
    });
  }
}

async function addIncentives({stage, admin}: DemoCompany) {
  const add = async (drawing: RewardDrawing, title: string, pointsCost: number, stock: number) => {
    const imageUrl = await stage.upload(admin, await drawReward(drawing));
    return stage.call(admin, incentiveRoutes.create, {title, pointsCost, stock, imageUrl});
  };
  return Promise.all([
    add('cap', 'Workshop cap', 100, 120),
    add('bottle', 'Steel water bottle', 150, 60),
    add('shirt', 'Cotton T-shirt', 300, 4),
    add('torch', 'Rechargeable torch', 600, 0),
    add('spanners', 'Spanner set, 12 pieces', 2500, 25),
    add('toolbox', 'Steel tool box', 6000, 10),
  ]);
}

function takeTo({stage, admin}: DemoCompany, {id, kind}: Claim, status: ClaimStatus): void {
  if (status === 'submitted') return;
  const reason =
    kind === 'redemption'
      ? 'This lot reached us damaged. Please choose another reward.'
      : 'The photos show normal wear for the distance driven.';
  const decision =
    status === 'rejected'
      ? ({id, decision: 'reject', reason} as const)
      : ({id, decision: 'approve'} as const);
  stage.hoursLater(26, () => stage.call(admin, claimRoutes.decide, decision));
  if (status === 'fulfilled')
    stage.hoursLater(120, () => stage.call(admin, claimRoutes.fulfil, {id}));
}

async function reportIssue({stage}: DemoCompany, user: User, description: string): Promise<Claim> {
  const scans =
    user.role === 'mechanic' ? await stage.call(user, scanRoutes.list, {limit: 1}) : undefined;
  const photoUrls = [
    await stage.upload(user, await drawPart('frontPads')),
    await stage.upload(user, await drawPart('rotor')),
  ];
  return stage.call(user, claimRoutes.submit, {
    kind: 'product_issue',
    scanId: scans?.items[0]?.id,
    description,
    photoUrls,
  });
}

export async function planRewards(company: DemoCompany): Promise<void> {
  const {stage, admin, mechanic, retailer} = company;
  await addRules(company);
  const [cap, bottle] = await addIncentives(company);

  const redemptions = [
    [60, cap, 'fulfilled'],
    [25, bottle, 'rejected'],
    [4, bottle, 'approved'],
    [1, cap, 'submitted'],
  ] as const;
  for (const user of [mechanic, retailer]) {
    const opening = {userId: user.id, delta: 400, reason: 'Carried over from paper coupons'};
    stage.daysAgo(DAYS_OF_TRADE, () => stage.call(admin, pointsRoutes.adjust, opening));
    for (const [day, {id: incentiveId}, status] of redemptions)
      stage.daysAgo(day, async () =>
        takeTo(company, await stage.call(user, claimRoutes.redeem, {incentiveId}), status),
      );
  }

  const issues = [
    [40, mechanic, 'rejected', 'The pads wore out after about 30,000 km.'],
    [
      15,
      retailer,
      'fulfilled',
      'Two boxes in the last delivery were wet, and the pads had rusted.',
    ],
    [2, mechanic, 'submitted', 'The lining cracked within a week and has scored the rotor.'],
  ] as const;
  for (const [day, user, status, description] of issues)
    stage.daysAgo(day, async () =>
      takeTo(company, await reportIssue(company, user, description), status),
    );
}

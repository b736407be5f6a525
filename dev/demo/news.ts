import {
  broadcastRoutes,
  campaignRoutes,
  type NewBroadcast,
  newsRoutes,
  pushRoutes,
} from '@brakeline/contract';
import {type Banner, drawBanner} from './banners.ts';
import type {DemoCompany} from './company.ts';

const announcements: (Pick<NewBroadcast, 'title' | 'body' | 'roles'> & {daysAgo: number})[] = [
  {
    daysAgo: 150,
    roles: [],
    title: 'Welcome to Brakeline',
    body: 'Orders, dues and rewards are now in one place. Scans and payments work without signal too, and are sent when you are back in range.',
  },
  {
    daysAgo: 12,
    roles: ['salesman', 'admin'],
    title: 'Call on shops that are 60 days late',
    body: 'Please visit them before the month ends, and note each promise under Collections.',
  },
  {
    daysAgo: 2,
    roles: ['mechanic'],
    title: 'Scan before you fit',
    body: 'Copies of our packs have been seen in the market. If a new pack shows “Already scanned”, do not fit it, and report it with a photo.',
  },
  {
    daysAgo: 1,
    roles: ['retailer', 'salesman', 'admin'],
    title: 'Stock-taking this Saturday',
    body: 'The warehouse is closed for the day. Orders placed by noon on Friday still leave on Friday.',
  },
];

interface Plan extends Banner {
  title: string;
  daysAgo: number;
  status: 'draft' | 'pending' | 'approve' | 'reject';
}

const campaigns: Plan[] = [
  {
    title: 'Ceramic disc pads are here',
    daysAgo: 1,
    status: 'approve',
    lines: ['NEW FROM BRAKELINE', 'Ceramic', 'disc pads', 'Quieter stops, cleaner wheels'],
    part: 'ceramicPads',
    ground: '#312e81',
    highlight: '#fcd34d',
  },
  {
    title: 'Brake shoe clearance',
    daysAgo: 6,
    status: 'reject',
    lines: ['WHILE STOCKS LAST', 'Brake shoe', 'clearance', 'Ask your salesman'],
    part: 'shoes',
    ground: '#881337',
    highlight: '#fecdd3',
  },
  {
    title: 'Check the rotor with every pad change',
    daysAgo: 0,
    status: 'pending',
    lines: ['ROAD SAFETY MONTH', 'New pads?', 'Check this.', 'A worn rotor eats good pads'],
    part: 'rotor',
    ground: '#064e3b',
    highlight: '#6ee7b7',
  },
  {
    title: 'Brake drums for pick-ups',
    daysAgo: 3,
    status: 'draft',
    lines: ['BUILT FOR THE LOAD', 'Drums for', 'pick-ups', 'Balanced and ready to fit'],
    part: 'drum',
    ground: '#0f172a',
    highlight: '#93c5fd',
  },
];

async function runCampaign({stage, admin}: DemoCompany, {title, status, ...banner}: Plan) {
  const {id} = await stage.call(admin, campaignRoutes.create, {
    title,
    imageUrl: await stage.upload(admin, await drawBanner(banner)),
    regionIds: [],
    startAt: stage.clock.today(),
    endAt: stage.clock.local().plus({days: 45}).toFormat('yyyy-MM-dd'),
  });
  if (status === 'draft') return;
  await stage.call(admin, campaignRoutes.submit, {id});
  if (status === 'pending') return;
  const reason = status === 'reject' ? 'Say which part numbers it covers.' : undefined;
  await stage.call(admin, campaignRoutes.decide, {id, decision: status, reason});
}

export async function planNews(company: DemoCompany): Promise<void> {
  const {stage, admin, salesman, retailer, mechanic} = company;
  for (const {daysAgo, ...announcement} of announcements) {
    stage.daysAgo(daysAgo, () =>
      stage.call(admin, broadcastRoutes.send, {...announcement, regionIds: [], push: false}),
    );
  }
  for (const plan of campaigns) stage.daysAgo(plan.daysAgo, () => runCampaign(company, plan));

  for (const user of [admin, salesman, retailer, mechanic]) {
    stage.daysAgo(3, () => stage.call(user, newsRoutes.markRead, {until: stage.clock.now()}));
  }
  // Phones that are switched off, so that a broadcast has somebody to push to.
  for (const other of company.mechanics.slice(1, 6)) {
    stage.daysAgo(0, () => stage.call(other, pushRoutes.register, {token: other.id}));
  }
}

import * as z from 'zod';
import {decision} from './decision.ts';
import {
  byId,
  clientId,
  day,
  id,
  instant,
  mediaUrl,
  pageOf,
  paging,
  searching,
  stored,
  text,
} from './fields.ts';
import {regionList} from './news.ts';
import {failsWith} from './problems.ts';
import {defineRoutes} from './route.ts';

export const campaignStatuses = ['draft', 'pending', 'approved', 'rejected'] as const;

const campaign = z.object({
  id: stored.id,
  title: z.string(),
  imageUrl: z.string(),
  /** Empty for every region. */
  regionIds: z.array(stored.id),
  startAt: stored.instant,
  endAt: stored.instant,
  /** The company days on which those two fall. */
  firstDay: stored.day,
  lastDay: stored.day,
  /** Where the present lies among its dates, whatever its status. */
  timing: z.enum(['upcoming', 'current', 'ended']),
  status: z.enum(campaignStatuses),
  decisionReason: z.string().nullable(),
});
export type Campaign = z.output<typeof campaign>;

/** A day counts from its first moment to its last. */
const dayOrInstant = z.union([day, instant], failsWith('date_invalid'));

const campaignFields = z.object({
  title: text(100),
  imageUrl: mediaUrl,
  regionIds: regionList,
  startAt: dayOrInstant,
  endAt: dayOrInstant,
});

const newCampaign = campaignFields.extend({clientId});
export type NewCampaign = z.output<typeof newCampaign>;

const campaignChanges = campaignFields.partial().extend({id});
export type CampaignChanges = z.output<typeof campaignChanges>;

const campaignFilters = searching.extend({status: z.enum(campaignStatuses).optional()});
export type CampaignFilters = z.output<typeof campaignFilters>;

export const campaignRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/campaigns',
    summary: 'Campaigns, newest first',
    input: campaignFilters,
    answer: pageOf(campaign),
  },
  create: {
    method: 'POST',
    path: '/campaigns',
    summary: 'Draft a campaign',
    input: newCampaign,
    answer: campaign,
  },
  update: {
    method: 'PATCH',
    path: '/campaigns/:id',
    summary: 'Change a draft or rejected campaign',
    input: campaignChanges,
    answer: campaign,
  },
  submit: {
    method: 'POST',
    path: '/campaigns/:id/submit',
    summary: 'Submit a draft or rejected campaign for approval',
    input: byId,
    answer: campaign,
  },
  withdraw: {
    method: 'POST',
    path: '/campaigns/:id/withdraw',
    summary: 'Make a campaign a draft again, which takes its banner down',
    input: byId,
    answer: campaign,
  },
  awaiting: {
    method: 'GET',
    path: '/approvals/campaigns',
    summary: 'Campaigns waiting for approval, oldest first',
    input: paging,
    answer: pageOf(campaign),
  },
  decide: {
    method: 'POST',
    path: '/approvals/campaigns/:id',
    summary: 'Approve or reject a campaign',
    input: decision,
    answer: campaign,
  },
});

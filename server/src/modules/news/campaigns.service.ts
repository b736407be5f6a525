import type {
  Campaign,
  CampaignChanges,
  CampaignFilters,
  Decision,
  NewCampaign,
  Page,
  Paging,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {MediaService} from '../media/media.service.ts';
import {timingOf, toDays, toInstants} from './campaign-dates.ts';
import {
  type CampaignRow,
  findCampaign,
  insertCampaign,
  listNewestCampaigns,
  listOldestCampaigns,
  lockCampaign,
  updateCampaign,
} from './campaigns.queries.ts';
import {requireRegions} from './regions.queries.ts';

@Injectable()
export class CampaignsService {
  constructor(
    private readonly clock: Clock,
    private readonly media: MediaService,
    private readonly audit: AuditService,
  ) {}

  async list({tx}: Actor, filters: CampaignFilters) {
    return this.describeAll(await listNewestCampaigns(tx, filters));
  }

  async awaiting({tx}: Actor, paging: Paging) {
    return this.describeAll(await listOldestCampaigns(tx, {...paging, status: 'pending'}));
  }

  async create(actor: Actor, draft: NewCampaign): Promise<Campaign> {
    const campaignId = await once(actor, 'campaign', draft, async id => {
      await requireRegions(actor.tx, draft.regionIds);
      await this.media.attach(actor, [draft.imageUrl]);
      await insertCampaign(actor.tx, {...draft, ...toInstants(draft, this.clock), id});
      await this.audit.record(actor, 'create', 'campaign', id, draft);
    });
    return this.describe(found(await findCampaign(actor.tx, campaignId)));
  }

  async update(actor: Actor, {id, ...changes}: CampaignChanges): Promise<Campaign> {
    const campaign = await this.lockUnsubmitted(actor, id);
    const dates = toInstants({...campaign, ...changes}, this.clock);
    await requireRegions(actor.tx, changes.regionIds ?? []);
    await this.media.attach(actor, [changes.imageUrl], {holds: campaign.imageUrl});
    await this.audit.record(actor, 'update', 'campaign', id, changes);
    return this.save(actor, id, {...changes, ...dates, status: 'draft'});
  }

  async submit(actor: Actor, id: string): Promise<Campaign> {
    this.refuseEnded(await this.lockUnsubmitted(actor, id));
    await this.audit.record(actor, 'update', 'campaign', id, {status: 'pending'});
    return this.save(actor, id, {status: 'pending'});
  }

  async withdraw(actor: Actor, id: string): Promise<Campaign> {
    const {status} = found(await lockCampaign(actor.tx, id));
    if (status !== 'draft') await this.audit.record(actor, 'withdraw', 'campaign', id);
    return this.save(actor, id, {status: 'draft'});
  }

  async decide(actor: Actor, {id, decision, reason}: Decision): Promise<Campaign> {
    const campaign = found(await lockCampaign(actor.tx, id));
    if (campaign.status === 'draft') throw new Refusal('campaign_not_submitted');
    if (campaign.status !== 'pending') throw new Refusal('already_decided');
    if (decision === 'approve') this.refuseEnded(campaign);
    await this.audit.record(actor, decision, 'campaign', id, {reason});
    return this.save(actor, id, {
      status: decision === 'approve' ? 'approved' : 'rejected',
      decisionReason: reason,
      decidedAt: this.clock.now(),
    });
  }

  /** What an approver saw is what is shown, so a submitted campaign cannot change. */
  private async lockUnsubmitted({tx}: Actor, id: string): Promise<CampaignRow> {
    const campaign = found(await lockCampaign(tx, id));
    if (['pending', 'approved'].includes(campaign.status)) throw new Refusal('campaign_submitted');
    return campaign;
  }

  private refuseEnded(campaign: CampaignRow): void {
    if (timingOf(campaign, this.clock) === 'ended') throw new Refusal('campaign_ended');
  }

  /** Every step sets the last decision aside. */
  private async save({tx}: Actor, id: string, changes: Partial<CampaignRow>): Promise<Campaign> {
    const saved = await updateCampaign(tx, id, {decisionReason: null, decidedAt: null, ...changes});
    return this.describe(found(saved));
  }

  private describe(campaign: CampaignRow): Campaign {
    const {startAt: firstDay, endAt: lastDay} = toDays(campaign, this.clock);
    return {...campaign, firstDay, lastDay, timing: timingOf(campaign, this.clock)};
  }

  private describeAll({items, nextCursor}: Page<CampaignRow>): Page<Campaign> {
    return {items: items.map(campaign => this.describe(campaign)), nextCursor};
  }
}

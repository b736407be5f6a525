import type {Claim, ClaimFilters, NewClaim, Page} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Transaction} from '../../database/transaction.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {MediaService} from '../media/media.service.ts';
import {findLinkedScans} from '../points/linked-scans.queries.ts';
import {
  findClaim,
  insertClaim,
  insertClaimPhotos,
  listNewestClaims,
  listOldestClaims,
} from './claims.queries.ts';
import {RedemptionsService} from './redemptions.service.ts';

async function withScans(tx: Transaction, claims: Omit<Claim, 'scan'>[]): Promise<Claim[]> {
  const scanIds = claims.map(({scanId}) => scanId);
  const scans = await findLinkedScans(tx, scanIds);
  return claims.map(claim => ({...claim, scan: scans.get(claim.scanId) ?? null}));
}

@Injectable()
export class ClaimsService {
  constructor(
    private readonly clock: Clock,
    private readonly media: MediaService,
    private readonly redemptions: RedemptionsService,
  ) {}

  async list({tx}: Actor, filters: ClaimFilters): Promise<Page<Claim>> {
    const page = await listNewestClaims(tx, filters);
    return {...page, items: await withScans(tx, page.items)};
  }

  async awaiting({tx}: Actor, {status = 'submitted', ...rest}: ClaimFilters): Promise<Page<Claim>> {
    const page = await listOldestClaims(tx, {...rest, status});
    return {...page, items: await withScans(tx, page.items)};
  }

  async get({tx}: Actor, id: string): Promise<Claim> {
    return found(await withScans(tx, await findClaim(tx, {id})));
  }

  async submit(actor: Actor, claim: NewClaim): Promise<Claim> {
    return this.get(actor, await once(actor, 'claim', claim, id => this.create(actor, id, claim)));
  }

  private async create(actor: Actor, id: string, claim: NewClaim): Promise<void> {
    const {tx} = actor;
    const {kind, incentiveId, pointsCost, scanId, description = '', photoUrls = []} = claim;
    const scan = scanId ? (await findLinkedScans(tx, [scanId])).get(scanId) : undefined;
    if (scanId && !scan) throw new Refusal('not_found');
    await this.media.attach(actor, photoUrls);
    const terms =
      kind === 'redemption' && incentiveId
        ? await this.redemptions.hold(actor, id, {incentiveId, pointsCost})
        : {};
    await insertClaim(tx, {
      ...terms,
      id,
      userId: actor.id,
      kind,
      scanId,
      scanBatchId: scan?.batchId,
      scanRegionId: scan?.regionId,
      scanReceivedOn: scan?.receivedOn,
      description,
      createdAt: this.clock.now(),
    });
    await insertClaimPhotos(tx, id, photoUrls);
  }
}

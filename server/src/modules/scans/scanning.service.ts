import {limits, type NewScan, readPackCode, type Scan} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {createOnce} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {PointsService} from '../points/points.service.ts';
import {claimCode, findCode} from './codes.queries.ts';
import {findScan, insertScan} from './scans.queries.ts';
import {ScansService} from './scans.service.ts';

type Reading = Pick<Scan, 'code' | 'scannedAt' | 'receivedOn'>;
type Verdict = {batchId: string | null} & Pick<
  Scan,
  'result' | 'recalled' | 'points' | 'product' | 'firstScannedAt' | 'firstScannedByYou'
>;

const unrecognised: Verdict = {
  result: 'invalid',
  recalled: false,
  points: 0,
  product: null,
  batchId: null,
  firstScannedAt: null,
  firstScannedByYou: null,
};

const EXCERPT_LENGTH = 200;

/** Enough of a foreign label to know it by, without what PostgreSQL cannot store. */
const excerptOf = (text: string) =>
  text.slice(0, EXCERPT_LENGTH).replace(/[\0\p{Surrogate}]/gu, '\uFFFD');

@Injectable()
export class ScanningService {
  constructor(
    private readonly clock: Clock,
    private readonly points: PointsService,
    private readonly scans: ScansService,
  ) {}

  record(actor: Actor, scan: NewScan): Promise<Scan> {
    return createOnce(actor, 'scan', scan, {
      create: id => actor.tx.asSystem(() => this.create(actor, id, scan)),
      find: async id => found(await findScan(actor.tx, {id})),
    });
  }

  private async create(actor: Actor, id: string, sent: NewScan): Promise<Scan> {
    const {tx, id: mechanicId, regionId} = actor;
    if (!regionId) throw new Refusal('region_required');
    const createdAt = this.clock.now();
    const reading = {
      code: readPackCode(sent.code) ?? excerptOf(sent.code),
      scannedAt: new Date(sent.scannedAt ?? createdAt).toISOString(),
      receivedOn: this.clock.today(),
    };
    const {product, ...verdict} =
      (await this.claim(actor, reading)) ?? (await this.whyUnclaimed(actor, reading));
    const scan = {id, clientId: sent.clientId, mechanicId, ...reading, ...verdict};

    const [, inserted] = await together([
      tx.lock(`scans ${mechanicId}`),
      insertScan(tx, {...scan, regionId, productId: product?.id ?? null, createdAt}),
      this.points.awardForScan(actor, id, scan.points),
    ]);
    const {numberInDay} = found(inserted);
    // The refusal rolls everything back, which leaves the code unclaimed.
    if (numberInDay > limits.scansPerDay)
      throw new Refusal('scan_limit_reached', {
        limit: limits.scansPerDay,
        dayEndsAt: this.scans.dayEndsAt(),
      });
    return {...scan, product, numberInDay};
  }

  private async claim(
    {id: scannedBy, tx}: Actor,
    {code, scannedAt, receivedOn}: Reading,
  ): Promise<Verdict | undefined> {
    const [pack] = await claimCode(tx, {code, scannedBy, scannedAt});
    if (!pack) return undefined;
    const points = await this.points.pointsForScan(tx, pack.product.id, receivedOn);
    return {...unrecognised, ...pack, result: 'genuine', points};
  }

  private async whyUnclaimed({id, tx}: Actor, {code}: Reading): Promise<Verdict> {
    const [pack] = await findCode(tx, {code});
    if (!pack) return unrecognised;
    const {batchId, product, status, scannedBy, scannedAt} = pack;
    if (status === 'recalled') return {...unrecognised, batchId, product, recalled: true};
    // A label that has not been released may be stolen, so its answer names no part.
    if (status === 'inactive' || !scannedBy) return {...unrecognised, batchId};
    return {
      ...unrecognised,
      batchId,
      product,
      result: 'duplicate',
      firstScannedAt: scannedAt,
      firstScannedByYou: scannedBy === id,
    };
  }
}

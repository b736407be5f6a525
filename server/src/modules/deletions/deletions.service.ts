import {
  ERASED_NAME,
  type DeletionFilters,
  type DeletionRequest,
  type NewDeletionRequest,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {MediaStore} from '../../platform/media-store.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {checkStanding, lockAccount} from '../users/account-rules.ts';
import {endSignIns, updateUser} from '../users/users.queries.ts';
import {
  closeRequest,
  findRequestOf,
  insertFirstRequest,
  listRequests,
  lockRequest,
} from './deletions.queries.ts';
import {deleteUploads, rewriteMentions} from './erasure.queries.ts';
import {redactorFor} from './redaction.ts';

const ERASED = {
  status: 'suspended',
  statusReason: null,
  name: ERASED_NAME,
  phone: null,
  email: null,
  address: null,
  photoUrl: null,
} as const;

@Injectable()
export class DeletionsService {
  constructor(
    private readonly clock: Clock,
    private readonly store: MediaStore,
    private readonly audit: AuditService,
  ) {}

  list({tx}: Actor, filters: DeletionFilters) {
    return listRequests(tx, {...filters, today: this.clock.today()});
  }

  async request(actor: Actor, input: NewDeletionRequest): Promise<DeletionRequest> {
    await once(actor, 'deletion request', input, id =>
      insertFirstRequest(actor.tx, {id, userId: actor.id, createdAt: this.clock.now()}),
    );
    return found(await findRequestOf(actor.tx, actor.id));
  }

  async complete(admin: Actor, id: string): Promise<DeletionRequest> {
    const {tx} = admin;
    const request = found(await lockRequest(tx, id));
    if (request.status === 'done') throw new Refusal('already_decided');
    const user = await lockAccount(admin, request.userId);
    await checkStanding(admin, user, {status: ERASED.status});

    await endSignIns(tx, user.id);
    await updateUser(tx, user.id, {...ERASED, erasedAt: this.clock.now()});
    await rewriteMentions(tx, user, redactorFor(user));
    await closeRequest(tx, id);
    await this.audit.record(admin, 'erase', 'user', user.id);
    // Before the commit, so that a file which cannot be removed leaves the request open.
    await this.store.remove(await deleteUploads(tx, user.id));
    return {...request, status: 'done'};
  }
}

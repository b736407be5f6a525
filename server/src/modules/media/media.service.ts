import {randomUUID} from 'node:crypto';
import type {MediaRequest} from '@brakeline/contract';
import {Injectable, StreamableFile} from '@nestjs/common';
import {Database} from '../../database/database.ts';
import type {Actor, Caller} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {Jobs} from '../../platform/jobs.ts';
import {MediaStore} from '../../platform/media-store.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {deleteUnattached, findMedia, insertMedia, markAttached} from './media.queries.ts';
import {preparePhoto} from './photo.ts';

const PDF = 'application/pdf';
/** Long, because a receipt is uploaded before its payment, which may then wait on a phone. */
const UNATTACHED_DAYS = 90;

@Injectable()
export class MediaService {
  constructor(
    private readonly store: MediaStore,
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.daily('remove_unattached_uploads', () => this.removeUnattached());
  }

  async upload(caller: Caller, content: Buffer) {
    const url = `/media/${randomUUID()}`;
    const isPdf = caller.role === 'admin' && content.toString('latin1', 0, 5) === '%PDF-';
    const photo = isPdf ? undefined : await preparePhoto(content);
    // The row comes first, so that the daily clean-up finds the files of a failed upload too.
    await caller.transact(({tx}) =>
      insertMedia(tx, {
        url,
        ownerId: caller.id,
        type: photo ? 'image/jpeg' : PDF,
        createdAt: this.clock.now(),
      }),
    );
    await Promise.all([
      this.store.write(url, 'full', photo?.full ?? content),
      photo && this.store.write(url, 'thumbnail', photo.thumbnail),
    ]);
    return {url};
  }

  async open(caller: Caller, {id, size}: MediaRequest): Promise<StreamableFile> {
    const url = `/media/${id}`;
    const {type} = found(await caller.transact(({tx}) => findMedia(tx, {url})));
    if (type === PDF && size) throw new Refusal('not_an_image');
    return new StreamableFile(await this.store.read(url, size ?? 'full'), {type});
  }

  /** Call before a record takes uploads. They must be the actor's own, unless it `holds` them already. */
  async attach(
    {id, tx}: Actor,
    given: readonly (string | null | undefined)[],
    {holds, allowPdf}: {holds?: string | null; allowPdf?: boolean} = {},
  ): Promise<void> {
    const urls = [...new Set(given)]
      .filter(url => typeof url === 'string')
      .filter(url => url !== holds);
    if (urls.length === 0) return;
    const owned = await tx.asSystem(() => markAttached(tx, id, urls, this.clock.now()));
    if (owned.length < urls.length) throw new Refusal('upload_not_yours');
    if (!allowPdf && owned.some(({type}) => type === PDF)) throw new Refusal('not_an_image');
  }

  async removeUnattached(): Promise<void> {
    const removed = await deleteUnattached(
      this.database.owner,
      this.clock.fromNow({days: -UNATTACHED_DAYS}),
    );
    await this.store.remove(removed.map(({url}) => url));
  }
}

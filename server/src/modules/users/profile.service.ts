import type {Profile, ProfileChanges} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {found} from '../../platform/refusal.ts';
import {MediaService} from '../media/media.service.ts';
import {salesmanContact} from '../trade/retailer.ts';
import {findProfile, updateUser} from './users.queries.ts';

@Injectable()
export class ProfileService {
  constructor(private readonly media: MediaService) {}

  async get({id, tx}: Pick<Actor, 'id' | 'tx'>): Promise<Profile> {
    const {activeSalesmanId, ...profile} = found(await findProfile(tx, {id}));
    return {
      ...profile,
      salesman: activeSalesmanId ? await salesmanContact(tx, activeSalesmanId) : null,
    };
  }

  async update(actor: Actor, changes: ProfileChanges): Promise<Profile> {
    await this.media.attach(actor, [changes.photoUrl]);
    await updateUser(actor.tx, actor.id, changes);
    return this.get(actor);
  }
}

import type {PushStatus} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {isRegistered, saveRegistration} from './push.queries.ts';
import {PushService} from './push.service.ts';

@Injectable()
export class RegistrationsService {
  constructor(private readonly push: PushService) {}

  async status({sessionId, tx}: Actor): Promise<PushStatus> {
    const {available} = this.push;
    const registered = available && (await tx.asSystem(() => isRegistered(tx, sessionId)));
    return {available, registered};
  }

  async register({id: userId, sessionId, tx}: Actor, token: string): Promise<PushStatus> {
    await tx.lock(`push registration ${sessionId}`);
    await tx.asSystem(() => saveRegistration(tx, {token, userId, sessionId}));
    const {available} = this.push;
    return {available, registered: available};
  }
}

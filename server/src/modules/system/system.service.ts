import type {LinkRequest} from '@brakeline/contract';
import {Inject, Injectable} from '@nestjs/common';
import {Database} from '../../database/database.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {joinLink, splitLink} from '../../platform/http/links.ts';
import {SETTINGS, type Settings} from '../../platform/settings.ts';
import {Signer} from '../../platform/signer.ts';

const LINK_MINUTES = 5;

@Injectable()
export class SystemService {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly database: Database,
    private readonly signer: Signer,
    private readonly clock: Clock,
  ) {}

  health() {
    return this.database.asSystem(async () => ({status: 'ok' as const}));
  }

  /** A link grants nothing by itself: the route still runs as this user when it is opened. */
  link({sessionId}: Actor, request: LinkRequest) {
    const target = splitLink(request.path).path;
    const path = joinLink(target, this.signer.issue({sessionId, path: target}, LINK_MINUTES));
    return {
      path,
      url: this.settings.PUBLIC_URL + path,
      expiresAt: this.clock.fromNow({minutes: LINK_MINUTES}),
    };
  }
}

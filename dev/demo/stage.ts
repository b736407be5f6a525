import {randomUUID} from 'node:crypto';
import {type AnswerOf, type InputOf, mediaRoutes, type Route, toRequest} from '@brakeline/contract';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {InjectOptions} from 'fastify';
import type {DateTime} from 'luxon';
import {Database} from '../../server/src/database/database.ts';
import {SessionsService} from '../../server/src/modules/auth/sessions.service.ts';
import type {MovableClock} from '../server/movable-clock.ts';
import {Random} from './random.ts';

interface Scene {
  at: DateTime;
  play(): Promise<unknown>;
}

/** Plays the demo company's past through the real API, so that its data obeys every rule. */
export class Stage {
  readonly random = new Random(20_260_401);
  readonly present: DateTime;
  private readonly scenes: Scene[] = [];

  constructor(
    readonly server: NestFastifyApplication,
    readonly clock: MovableClock,
  ) {
    this.present = clock.local();
  }

  /** Calls a route as a user, with a fresh `clientId` where it takes one. */
  async call<R extends Route>(
    user: {id: string},
    route: R,
    input: Omit<InputOf<R>, 'clientId'>,
  ): Promise<AnswerOf<R>> {
    const {method, url, ...fields} = toRequest<Route>(route, {clientId: randomUUID(), ...input});
    const request =
      'data' in fields ? {payload: fields.data} : {query: fields.params as Record<string, string>};
    return route.answer.parse(await this.send(user, {method, url, ...request})) as AnswerOf<R>;
  }

  async upload(user: {id: string}, picture: Uint8Array): Promise<string> {
    const form = new FormData();
    form.append('file', new Blob([picture]), 'picture');
    const {method, path, answer} = mediaRoutes.upload;
    return answer.parse(await this.send(user, {method, url: path, payload: form})).url;
  }

  /** Plans a scene for some time in the shop hours of a past day. */
  daysAgo(days: number, play: Scene['play']): void {
    const opening = this.present.minus({days}).set({hour: 9, minute: 0});
    const at = opening.plus({minutes: this.random.between(0, 9 * 60)});
    // Today's shop hours may not have come yet.
    this.scenes.push({at: at < this.present ? at : this.present.minus({seconds: 1}), play});
  }

  /** Plans a sequel to the scene being played. One that would lie in the future never happens. */
  hoursLater(hours: number, play: Scene['play']): void {
    const at = this.clock.local().plus({hours});
    if (at < this.present) this.scenes.push({at, play});
  }

  async playAll(): Promise<void> {
    const takeEarliest = () => this.scenes.sort((a, b) => +a.at - +b.at).shift();
    for (let scene = takeEarliest(); scene; scene = takeEarliest()) {
      this.clock.moveTo(scene.at.toString());
      await scene.play();
    }
    this.clock.moveTo();
  }

  private readonly tokens = new Map<string, string>();

  private async send({id}: {id: string}, request: InjectOptions): Promise<unknown> {
    if (!this.tokens.has(id)) {
      const sessions = this.server.get(SessionsService);
      const {accessToken} = await this.server.get(Database).asSystem(tx => sessions.open(tx, id));
      this.tokens.set(id, accessToken);
    }
    const response = await this.server.inject({
      ...request,
      headers: {authorization: `Bearer ${this.tokens.get(id)}`},
    });
    if (response.statusCode >= 300)
      throw new Error(`${request.method} ${request.url}: ${response.body}`);
    return response.json();
  }
}

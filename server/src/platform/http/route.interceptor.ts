import {file} from '@brakeline/contract';
import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import {from, lastValueFrom, type Observable} from 'rxjs';
import type {Actor, Caller} from '../actor.ts';
import {Refusal} from '../refusal.ts';
import {AccessMetadata, type RoutedRequest, RouteMetadata} from './decorators.ts';
import {Guard} from './guard.ts';
import {readInput, readUpload} from './request-input.ts';

/** The course of every request: admit the caller, read the input, run the handler, encode its answer. */
@Injectable()
export class RouteInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly guard: Guard,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    return from(this.run(context, next));
  }

  private async run(context: ExecutionContext, next: CallHandler<unknown>): Promise<unknown> {
    const route = this.reflector.get(RouteMetadata, context.getHandler());
    const access = this.reflector.get(AccessMetadata, context.getHandler());
    if (!route || !access) throw new Refusal('forbidden');
    const request = context.getArgByIndex<RoutedRequest>(0);

    const handle = async (who?: {actor: Actor} | {caller: Caller}) => {
      const input = readInput(request, route);
      const upload = route.upload && (await readUpload(request, route.upload.maxBytes));
      request.handlerArguments = {input, upload, ...who};
      return route.answer.encode(await lastValueFrom(next.handle()));
    };
    if (access === 'public') return handle();

    const sessionId = this.guard.sessionOf(request, route);
    if (!route.upload && route.answer !== file) {
      const traits = {readOnly: route.method === 'GET', mayRunTwice: true};
      return this.guard.admit(sessionId, access, actor => handle({actor}), traits);
    }
    const transact: Caller['transact'] = work => this.guard.admit(sessionId, access, work);
    const user = await transact(async ({tx, ...signedIn}) => signedIn);
    return handle({caller: {...user, transact}});
  }
}

import {type AnswerOf, type Role, roles, type Route} from '@brakeline/contract';
import {
  applyDecorators,
  createParamDecorator,
  HttpCode,
  RequestMapping,
  RequestMethod,
} from '@nestjs/common';
import {Reflector} from '@nestjs/core';
import type {FastifyRequest} from 'fastify';
import type {Actor, Caller} from '../actor.ts';

export interface SignedInAccess {
  roles: readonly Role[];
  anyStatus?: boolean;
}

export const RouteMetadata = Reflector.createDecorator<Route>();
export const AccessMetadata = Reflector.createDecorator<SignedInAccess | 'public'>();

/** Serves a route of the contract. The compiler holds the handler to that route's answer. */
export function Serves<R extends Route>(route: R) {
  return <Handler extends (...parameters: never[]) => AnswerOf<R> | Promise<AnswerOf<R>>>(
    controller: object,
    name: string,
    handler: TypedPropertyDescriptor<Handler>,
  ) =>
    applyDecorators(
      RequestMapping({method: RequestMethod[route.method], path: route.path}),
      HttpCode('clientId' in route.input.shape ? 201 : 200),
      RouteMetadata(route),
    )(controller, name, handler);
}

// A route that has none of these four is closed.
export const Allow = (...allowed: Role[]) => AccessMetadata({roles: allowed});
export const AllowEveryRole = () => AccessMetadata({roles});
/** Also for pending and suspended users. */
export const AllowAnyAccount = () => AccessMetadata({roles, anyStatus: true});
export const Public = () => AccessMetadata('public');

interface HandlerArguments {
  input?: unknown;
  actor?: Actor;
  caller?: Caller;
  upload?: Buffer;
}
export type RoutedRequest = FastifyRequest & {handlerArguments?: HandlerArguments};

const argument = (name: keyof HandlerArguments) =>
  createParamDecorator(
    (_data, context) => context.getArgByIndex<RoutedRequest>(0).handlerArguments?.[name],
  );

/** The route's input, checked and decoded. */
export const Input = argument('input');
export const CurrentActor = argument('actor');
/** In place of the actor, on a route that takes or sends a file. */
export const CurrentCaller = argument('caller');
/** The content of an upload route's file. */
export const Upload = argument('upload');

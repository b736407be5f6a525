import {limits, type AnswerOf, type InputOf, type Page, type Route} from '@brakeline/contract';
import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type * as z from 'zod';
import type {Failure} from '../utils/failure';
import type {Client} from './client';
import {toFailure} from './failures';

type ListRoute = Route & {answer: z.ZodType<Page<unknown>>};

type Call = (client: Client) => Promise<unknown>;

const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (call, {extra}) => {
  try {
    // RTK Query leaves the store's extra argument untyped.
    return {data: await call(extra as Client)};
  } catch (error) {
    return {error: toFailure(error)};
  }
};

/** Names an answer, in RTK Query's cache and among the last-seen copies. Blank filters are none. */
export function cacheKey(endpointName: string, input: unknown) {
  const filters = Object.entries(input ?? {}).filter(([, value]) => (value ?? '') !== '');
  return `${endpointName} ${JSON.stringify(filters.sort())}`;
}

export const api = createApi({
  baseQuery,
  serializeQueryArgs: ({endpointName, queryArgs}) => cacheKey(endpointName, queryArgs),
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

type Load<Input, Answer> = (client: Client, input: Input, cursor?: string) => Promise<Answer>;

// An endpoint is named after its route, so two areas that declare one route share its cache.
// RTK Query can type only literal names, hence the cast.
const nameOf = (kind: string, route: Route) => `${kind} ${route.method} ${route.path}` as 'route';

const injectRead = <Input, Answer>(name: 'route', load: Load<Input, Answer>) =>
  api.injectEndpoints({
    overrideExisting: true,
    endpoints: build => ({
      [name]: build.query<Answer, Input>({query: input => client => load(client, input)}),
    }),
  }).endpoints[name];

const injectPaged = <Input, Answer extends Page<unknown>>(
  name: 'route',
  load: Load<Input, Answer>,
) =>
  api.injectEndpoints({
    overrideExisting: true,
    endpoints: build => ({
      [name]: build.infiniteQuery<Answer, Input, string>({
        infiniteQueryOptions: {initialPageParam: '', getNextPageParam: page => page.nextCursor},
        query: page => client => load(client, page.queryArg, page.pageParam || undefined),
      }),
    }),
  }).endpoints[name];

const injectWrite = <Input, Answer>(name: 'route', load: Load<Input, Answer>) =>
  api.injectEndpoints({
    overrideExisting: true,
    endpoints: build => ({
      [name]: build.mutation<Answer, Input>({query: input => client => load(client, input)}),
    }),
  }).endpoints[name];

export type ReadEndpoint<Input, Answer> = ReturnType<typeof injectRead<Input, Answer>>;
export type WriteEndpoint<Input, Answer> = ReturnType<typeof injectWrite<Input, Answer>>;
export type PagedEndpoint<Input, Answer extends Page<unknown>> = ReturnType<
  typeof injectPaged<Input, Answer>
>;

/** One record, for `useRead`. */
export const query = <R extends Route>(route: R) =>
  injectRead(nameOf('query', route), (client, input: InputOf<R>) => client.call(route, input));

/** Every page of a short list as one array, for `useRead`. */
export const wholeList = <R extends ListRoute>(route: R) =>
  injectRead(nameOf('whole', route), async (client, input: InputOf<R>) => {
    const items: AnswerOf<R>['items'][number][] = [];
    let cursor: string | undefined;
    do {
      const page: AnswerOf<R> = await client.call(route, {
        ...input,
        limit: limits.pageSize,
        cursor,
      });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  });

/** A list that loads page by page, for `usePaged`. */
export const paged = <R extends ListRoute>(route: R) =>
  injectPaged<InputOf<R>, AnswerOf<R>>(nameOf('paged', route), (client, input, cursor) =>
    client.call(route, {...input, cursor}),
  );

/** A write that needs a connection, for `useWrite`. */
export const mutation = <R extends Route>(route: R) =>
  injectWrite(nameOf('mutation', route), (client, input: InputOf<R>) => client.call(route, input));

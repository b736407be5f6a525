import * as z from 'zod';

/** One route of the API. The server, the app and the OpenAPI document are all built from these. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A `:name` segment is filled from the input's field of that name. */
  path: string;
  summary: string;
  /** Fields outside the path travel as the query of a GET, DELETE or upload, else as JSON. */
  input: z.ZodObject;
  answer: z.ZodType;
  /** The request's body is a multipart `file`. */
  upload?: {maxBytes: number};
}

export type InputOf<R extends Route> = z.output<R['input']>;
export type AnswerOf<R extends Route> = z.output<R['answer']>;

export const defineRoutes = <const Routes extends Record<string, Route>>(routes: Routes) => routes;

/** The input of a route that takes none, or the answer of one with nothing to say. */
export const nothing = z.object({});

/** The answer of a route that sends a file instead of JSON. */
export const file = z.unknown();

export const hasJsonBody = (route: Route) =>
  !route.upload && route.method !== 'GET' && route.method !== 'DELETE';

/** Turns a route's input into the parts of its HTTP request. */
export function toRequest<R extends Route>(route: R, input: InputOf<R>) {
  const fields: Record<string, unknown> = {...z.encode(route.input, input)};
  const url = route.path.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  return {method: route.method, url, ...(hasJsonBody(route) ? {data: fields} : {params: fields})};
}

/** An area's refusals: the HTTP status and English message of each code. */
export const defineErrors = <Code extends string>(
  errors: Record<Code, readonly [status: number, message: string]>,
) => errors;

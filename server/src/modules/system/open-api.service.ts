import {errorBody, file, hasJsonBody, type Route} from '@brakeline/contract';
import {Inject, Injectable} from '@nestjs/common';
import {DiscoveryService, MetadataScanner, Reflector} from '@nestjs/core';
import * as z from 'zod';
import {
  AccessMetadata,
  RouteMetadata,
  type SignedInAccess,
} from '../../platform/http/decorators.ts';
import {SETTINGS, type Settings} from '../../platform/settings.ts';

const binary = {type: 'string', format: 'binary'};

function wireSchema(schema: z.ZodType) {
  const {$schema, ...described} = z.toJSONSchema(schema, {io: 'input'});
  return described;
}

const json = (schema: object) => ({'application/json': {schema}});

function describe(route: Route, access: SignedInAccess | 'public') {
  const {properties = {}, required = []} = wireSchema(route.input);
  const inPath = (name: string) => route.path.split('/').includes(`:${name}`);
  const inBody = (name: string) => hasJsonBody(route) && !inPath(name);
  const fields = Object.entries(properties);
  const body = route.upload
    ? {
        'multipart/form-data': {
          schema: {type: 'object', properties: {file: binary}, required: ['file']},
        },
      }
    : json({
        type: 'object',
        properties: Object.fromEntries(fields.filter(([name]) => inBody(name))),
        required: required.filter(inBody),
      });

  return {
    summary: route.summary,
    ...(access === 'public' ? {security: []} : {description: `For: ${access.roles.join(', ')}.`}),
    parameters: fields
      .filter(([name]) => !inBody(name))
      .map(([name, schema]) => ({
        name,
        in: inPath(name) ? 'path' : 'query',
        required: required.includes(name),
        schema,
      })),
    ...((route.upload || hasJsonBody(route)) && {requestBody: {content: body}}),
    responses: {
      '2XX': {
        description: 'Done.',
        content: route.answer === file ? {'*/*': {schema: binary}} : json(wireSchema(route.answer)),
      },
      default: {description: 'Refused.', content: json({$ref: '#/components/schemas/Error'})},
    },
  };
}

@Injectable()
export class OpenApiService {
  private built?: Record<string, unknown>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
    private readonly reflector: Reflector,
  ) {}

  /** Every route that a controller serves, with who may call it. */
  servedRoutes() {
    return this.discovery.getControllers().flatMap(({instance}) =>
      this.scanner.getAllMethodNames(Object.getPrototypeOf(instance)).flatMap(name => {
        const route = this.reflector.get(RouteMetadata, instance[name]);
        const access = this.reflector.get(AccessMetadata, instance[name]);
        return route && access ? [{route, access}] : [];
      }),
    );
  }

  document() {
    return (this.built ??= this.build());
  }

  private build() {
    const paths: Record<string, object> = {};
    for (const {route, access} of this.servedRoutes()) {
      const path = route.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = {...paths[path], [route.method.toLowerCase()]: describe(route, access)};
    }
    return {
      openapi: '3.1.0',
      info: {title: 'Brakeline', version: '1'},
      servers: [{url: this.settings.PUBLIC_URL}],
      security: [{accessToken: []}],
      paths,
      components: {
        schemas: {Error: wireSchema(errorBody)},
        securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
      },
    };
  }
}

import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { writeFileSync } from 'node:fs';
import { z } from 'zod';

import { ROUTES } from '../src/routers/index.js';
import type { Route } from '../src/routers/route.js';
import { quotaKindSchema } from '../src/schemas/account.js';
import { COMMON_SCHEMAS } from '../src/schemas/common.js';
import { cvContentSchema, cvSectionKindSchema } from '../src/schemas/cvContent.js';
import { errorResponseSchema } from '../src/schemas/error.js';

type Content = NonNullable<NonNullable<RouteConfig['request']>['body']>['content'];

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

function describeContent(schema?: z.ZodType, binaryType?: string): Content | undefined {
  if (schema) return { 'application/json': { schema } };
  if (binaryType) return { [binaryType]: { schema: { type: 'string', format: 'binary' } } };
  return undefined;
}

function describeRoute(route: Route): RouteConfig {
  const requestContent = describeContent(route.body, route.binaryBodyType);
  const responseContent = describeContent(route.response, route.binaryResponseType);
  const parameters = Array.from(route.path.matchAll(PATH_PARAMETER_PATTERN), ([, name]) => [
    name,
    z.string(),
  ]);

  return {
    method: route.method,
    path: route.path.replace(PATH_PARAMETER_PATTERN, '{$1}'),
    operationId: route.operationId,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    request: {
      params: z.object(Object.fromEntries(parameters)),
      body: requestContent && { required: true, content: requestContent },
    },
    responses: {
      [responseContent ? 200 : 204]: { description: 'Success', content: responseContent },
      default: { description: 'Failure', content: describeContent(errorResponseSchema) },
    },
  };
}

const sharedSchemas = [...COMMON_SCHEMAS, quotaKindSchema, cvContentSchema, cvSectionKindSchema];

const document = new OpenApiGeneratorV31([
  {
    type: 'component',
    componentType: 'securitySchemes',
    name: 'bearerToken',
    component: { type: 'http', scheme: 'bearer' },
  },
  ...sharedSchemas,
  ...ROUTES.map((route) => ({ type: 'route' as const, route: describeRoute(route) })),
]).generateDocument({ openapi: '3.1.0', info: { title: 'Aplomb API', version: '1.0.0' } });

writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);

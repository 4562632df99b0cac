import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { STATUS_BY_ERROR_CODE, type ApiErrorCode } from './api-error';
import { defaultBodyFormat } from './body-format';
import { isSubscriptionRequired, type Route } from './route';

type Responses = RouteConfig['responses'];

const errorResponseSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .meta({ id: 'ErrorResponse' });

export function buildOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerAuth', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Spineout API', version: '1' },
  });
}

function describeRoute(route: Route): RouteConfig {
  const { operationId, method, path, summary, params, query } = route;
  const { contentType } = route.bodyFormat ?? defaultBodyFormat;
  const schema = route.documentedBody ?? route.body;
  const body = schema && { required: true, content: { [contentType]: { schema } } };
  return {
    operationId,
    method,
    path,
    summary,
    security: route.access === 'public' ? [] : [{ bearerAuth: [] }],
    request: { params, query, body },
    responses: { ...describeSuccess(route), ...describeErrors(route) },
  };
}

function describeSuccess({ response, downloadContentType }: Route): Responses {
  if (downloadContentType) {
    const schema = z.string().meta({ format: 'binary' });
    return { 200: { description: 'File', content: { [downloadContentType]: { schema } } } };
  }
  if (!response) return { 204: { description: 'Success' } };
  return { 200: { description: 'Success', content: { 'application/json': { schema: response } } } };
}

function describeErrors(route: Route): Responses {
  const codesByStatus: Record<number, string[]> = {};
  if (route.conflictCodes) codesByStatus[409] = [...route.conflictCodes];
  for (const code of listErrorCodes(route)) {
    const status = STATUS_BY_ERROR_CODE[code];
    codesByStatus[status] = [...(codesByStatus[status] ?? []), code];
  }

  const responses: Responses = {};
  for (const [status, codes] of Object.entries(codesByStatus)) {
    responses[status] = {
      description: codes.join(', '),
      content: { 'application/json': { schema: errorResponseSchema } },
    };
  }
  return responses;
}

function listErrorCodes(route: Route): Set<ApiErrorCode> {
  const codes = new Set(route.errorCodes).add('internal_error');
  if (route.params || route.query || route.body) codes.add('invalid_request');
  if (route.body) codes.add('payload_too_large');
  if (route.access !== 'public') codes.add('unauthenticated').add('store_deleted');
  if (route.access === 'admin') codes.add('forbidden');
  if (isSubscriptionRequired(route)) codes.add('subscription_inactive');
  return codes;
}

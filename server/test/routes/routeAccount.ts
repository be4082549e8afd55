import { randomUUID } from 'node:crypto';

import type { TestServer } from '../createTestServer.ts';
import { RESOURCE_FACTORIES } from './resourceFactories.ts';
import { ROUTE_REQUESTS, type RouteRequest } from './routeRequests.ts';

const PLACEHOLDER_PATTERN = /(?<=")\$(new:)?\w+(?=")/g;

export const UUID_PLACEHOLDER = '$uuid';

export function listPlaceholders(request: RouteRequest): string[] {
  return [...new Set(JSON.stringify(request).match(PLACEHOLDER_PATTERN))];
}

export function getResourceName(placeholder: string): string {
  return placeholder.replace(/^\$(new:)?/, '');
}

/** Path parameters are inserted without encoding, so that a test can send a malformed one. */
export function sendRouteRequest(
  client,
  route: string,
  { params = {}, query = {}, body, fileField }: RouteRequest,
  file: Buffer = Buffer.from('Neither audio nor a document'),
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => String(params[name]));
  const request = client[method.toLowerCase()](path).query(query);
  return fileField
    ? request.field(body ?? {}).attach(fileField, file, 'upload')
    : request.send(body);
}

/** A Pro user, each of whose resources is created when a request first names it. */
export async function createRouteAccount(server: TestServer) {
  const user = await server.createUser({ tier: 'pro' });
  const resources: Record<string, Promise<string>> = {};

  function getResource(name: string): Promise<string> {
    return (resources[name] ??= RESOURCE_FACTORIES[name]({
      ...user,
      server,
      getResource,
      callRoute,
    }));
  }

  async function resolvePlaceholders(request: RouteRequest, overrides = {}): Promise<RouteRequest> {
    const values = new Map(Object.entries(overrides));
    for (const placeholder of listPlaceholders(request)) {
      if (values.has(placeholder)) continue;
      const isUnusedId = placeholder === UUID_PLACEHOLDER || placeholder.startsWith('$new:');
      values.set(
        placeholder,
        isUnusedId ? randomUUID() : await getResource(getResourceName(placeholder)),
      );
    }
    return JSON.parse(JSON.stringify(request), (_key, value) => values.get(value) ?? value);
  }

  async function callRoute(route: string, fields?: object) {
    const template = ROUTE_REQUESTS[route];
    const request = await resolvePlaceholders(
      fields ? { ...template, body: { ...template.body, ...fields } } : template,
    );
    const { ok, body, text } = await sendRouteRequest(user.client, route, request);
    if (!ok) throw new Error(`${route} failed: ${text}`);
    return body;
  }

  return { ...user, getResource, resolvePlaceholders, callRoute };
}

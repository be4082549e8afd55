import { type EditMethod, isCreateDefinition } from './defineEdit.ts';
import { type Edit, EDIT_DEFINITIONS } from './registry.ts';

export type EditRequest = { method: EditMethod; path: string; body: object | undefined };

function toQueryString(fields: object): string {
  const parameters = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return parameters.length > 0 ? `?${parameters.join('&')}` : '';
}

export function toHttpRequest({ type, id, fields }: Edit): EditRequest {
  const definition = EDIT_DEFINITIONS[type];
  const { method } = definition;
  const path = definition.path.replace(':id', encodeURIComponent(id));
  // Proxies may drop the body of a DELETE, so its fields travel in the query string.
  if (method === 'DELETE') return { method, path: path + toQueryString(fields), body: undefined };
  return { method, path, body: isCreateDefinition(definition) ? { ...fields, id } : fields };
}

import { readFileSync } from 'node:fs';
import { resolvePackagePath } from '../../src/common/package-path.js';
import type { TestServer } from '../support/test-server.js';

const document = JSON.parse(readFileSync(resolvePackagePath('openapi.json'), 'utf8'));

export interface Operation {
  id: string;
  method: string;
  path: string;
  access: 'public' | 'session' | 'candidate' | 'recruiter';
  parameters: { name: string; in: 'path' | 'query'; required?: boolean; schema: object }[];
  bodySchema?: object;
  isUpload?: boolean;
}

export interface RequestInput {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Buffer;
}

export function resolveSchema(schema) {
  if (schema.allOf) return resolveSchema(schema.allOf[0]);
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').pop()] : schema;
}

export const API_OPERATIONS: Operation[] = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, parameters, requestBody, 'x-access': access }]) => ({
    id: operationId,
    method,
    path,
    access: access ?? 'session',
    parameters,
    bodySchema: requestBody?.content['application/json']?.schema,
    isUpload: Boolean(requestBody?.content['multipart/form-data']),
  })),
);

function describePage(id: string, method: string, path: string, inputs: Partial<Operation> = {}): Operation {
  return { id, method, path, access: 'public', parameters: [], ...inputs };
}

const TEXT_SCHEMA = { type: 'string' };
const TOKEN_INPUTS: Partial<Operation> = { parameters: [{ name: 'token', in: 'query', schema: TEXT_SCHEMA }] };

/** The HTML pages, which openapi.json leaves out. */
const PAGE_OPERATIONS = [
  describePage('getLoginPage', 'get', '/auth/open', TOKEN_INPUTS),
  describePage('getInvitePage', 'get', '/invite/{code}', {
    parameters: [{ name: 'code', in: 'path', required: true, schema: TEXT_SCHEMA }],
  }),
  describePage('getTermsPage', 'get', '/terms'),
  describePage('getPrivacyPage', 'get', '/privacy'),
  describePage('getRequestPage', 'get', '/delete-account'),
  describePage('requestDeletion', 'post', '/delete-account', {
    bodySchema: { properties: { email: { type: 'string', format: 'email' } } },
  }),
  describePage('getConfirmationPage', 'get', '/confirm-deletion', TOKEN_INPUTS),
  describePage('confirmDeletion', 'post', '/confirm-deletion', { bodySchema: { properties: { token: TEXT_SCHEMA } } }),
];

export const OPERATIONS = [...API_OPERATIONS, ...PAGE_OPERATIONS];

/** Percent-encodes every byte. A Buffer is sent as it is, so it can hold invalid UTF-8. */
function encodeValue(value: unknown) {
  const bytes = Buffer.isBuffer(value) ? value : Buffer.from(typeof value === 'string' ? value : JSON.stringify(value));
  return bytes.toString('hex').replace(/../g, '%$&');
}

function buildUrl({ path }: Operation, input: RequestInput) {
  const queryPairs = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => `${name}=${encodeValue(item)}`));
  return `${path.replace(/{(\w+)}/g, (_match, name) => encodeValue(input.path[name] ?? ''))}?${queryPairs.join('&')}`;
}

export function sendRequest(server: TestServer, operation: Operation, input: RequestInput, sessionToken?: string) {
  const request = server.createClient(sessionToken)[operation.method](buildUrl(operation, input));
  if (input.file) return request.attach('file', input.file, 'upload');
  return input.body === undefined ? request : request.type('json').send(JSON.stringify(input.body));
}

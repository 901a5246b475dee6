import type { components, paths } from '@/types/api.generated';

export type Schemas = components['schemas'];
export type ErrorCode = Schemas['ErrorCode'];

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : ArrayBuffer | void;

/** Every operation of the real API, keyed like "PUT /plans/{plan_id}". */
type Operations = {
  [
    Entry in {
      [Path in keyof paths]: {
        [Name in Method]: paths[Path][Name] extends { responses: unknown }
          ? [`${Uppercase<Name>} ${Path}`, paths[Path][Name]]
          : never;
      }[Method];
    }[keyof paths] as Entry[0]
  ]: Entry[1];
};

export type Route = keyof Operations;

type RequestBody<Operation> = Operation extends { requestBody: infer Body } ? Json<Body> : undefined;
type ResponseBody<Operation> = Operation extends { responses: infer Responses }
  ? Json<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export interface RouteRequest<Body = unknown> {
  body: Body;
  query: Record<string, unknown>;
  /** The value of the route's path parameter, if it has one. */
  pathId: string;
  accessToken: string | null;
}

export type RouteHandlers = {
  [Name in Route]?: (request: RouteRequest<RequestBody<Operations[Name]>>) => ResponseBody<Operations[Name]>;
};

const STATUS_BY_CODE: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  account_deleted: 401,
  plan_limit_reached: 402,
  subscription_required: 402,
  product_locked: 402,
  insufficient_credits: 402,
  plan_read_only: 403,
  wrong_password: 403,
  not_found: 404,
  plan_not_found: 404,
  email_taken: 409,
  version_conflict: 409,
  plan_deleted: 410,
  link_not_found: 404,
  link_revoked: 410,
  link_limit_reached: 409,
  role_required: 403,
  invalid_plan: 422,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  store_unavailable: 503,
};

/** Thrown by a handler to answer with the API's error format. */
export class RouteError extends Error {
  readonly status: number;
  readonly body: Schemas['ErrorResponse'];

  constructor(code: ErrorCode, details: object = {}) {
    super(`The in-memory API answered ${code}`);
    this.status = STATUS_BY_CODE[code] ?? 400;
    this.body = { code, message: this.message, ...details };
  }
}

/** The start of every route that has a path parameter, up to that parameter. */
const PATH_TEMPLATES = [
  '/plans/{plan_id}',
  '/links/{token}',
  '/shared/{token}',
  '/ai/jobs/{job_id}',
  '/media/{key}',
  '/objects/{object_id}',
  '/render-threads/{thread_id}',
  '/renderings/{rendering_id}',
];

const getPathPrefix = (template: string): string => template.slice(0, template.indexOf('{'));

/** Turns "put" and "/plans/<uuid>" into the route "PUT /plans/{plan_id}" and its path parameter. */
export function parseRoute(method: string, url: string): { route: Route; pathId: string } {
  const assetMatch = /^(\/(?:catalog|objects)\/(?:models|thumbnails))\/([^?]+)/.exec(url);
  if (assetMatch) return { route: `GET ${assetMatch[1]}/{model_key}` as Route, pathId: assetMatch[2] };
  if (url === '/objects/lookup') return { route: 'POST /objects/lookup', pathId: '' };
  const template = PATH_TEMPLATES.find((entry) => url.startsWith(getPathPrefix(entry)));
  const pathId = template ? url.slice(getPathPrefix(template).length).split(/[/?]/)[0] : '';
  const path = template ? url.replace(getPathPrefix(template) + pathId, template) : url;
  return { route: `${method.toUpperCase()} ${path.split('?')[0]}` as Route, pathId };
}

import type { paths } from '@/services/api/schema.generated';
import type { Schema } from '@/services/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: object } ? P : never;
}[keyof paths];
type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : null;
type BodyOf<Operation> = Operation extends { requestBody: infer Body } ? JsonOf<Body> : null;
type ReplyOf<Operation> = Operation extends { responses: infer Replies }
  ? JsonOf<Replies[keyof Replies & (200 | 201 | 204)]>
  : never;

export interface RecordedRequest<Body = unknown> {
  body: Body;
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Headers;
}

type Handler<Body = unknown, Reply = unknown> = (
  request: RecordedRequest<Body>,
) => Reply | Promise<Reply>;

export interface RefusalOptions extends Partial<Schema<'ErrorReply'>> {
  status: number;
  message: string;
}

/** Thrown by a handler to answer with the API's error shape. */
export class Refusal extends Error {
  readonly status: number;
  readonly reply: Schema<'ErrorReply'>;

  constructor({ status, ...reply }: RefusalOptions) {
    super(reply.message);
    this.status = status;
    this.reply = { code: 'refused', fields: [], current: null, ...reply };
  }
}

function createJsonResponse(status: number, body: unknown): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}

/** Answers the API's routes with seeded replies and records the calls. It has no business rules. */
export class FakeHttpServer {
  private readonly handlers = new Map<string, Handler>();
  private readonly requests: { route: string; request: RecordedRequest }[] = [];

  /** Seeds a route, replacing its earlier reply. A `null` reply is a 204. */
  reply<M extends Method, P extends PathOf<M>>(
    method: M,
    path: P,
    reply: NoInfer<ReplyOf<paths[P][M]> | Handler<BodyOf<paths[P][M]>, ReplyOf<paths[P][M]>>>,
  ): void {
    this.handlers.set(
      `${method} ${path}`,
      typeof reply === 'function' ? (reply as Handler) : () => reply,
    );
  }

  refuse<M extends Method>(method: M, path: PathOf<M>, options: RefusalOptions): void {
    this.handlers.set(`${method} ${path}`, () => Promise.reject(new Refusal(options)));
  }

  getRequests<M extends Method, P extends PathOf<M>>(
    method: M,
    path: P,
  ): RecordedRequest<BodyOf<paths[P][M]>>[] {
    return this.requests
      .filter(({ route }) => route === `${method} ${path}`)
      .map(({ request }) => request as RecordedRequest<BodyOf<paths[P][M]>>);
  }

  protected async answerRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const target = `${request.method.toLowerCase()} ${url.pathname}`;
    // A literal route, such as `/notifications/read`, wins over one with a parameter.
    const route =
      [target, ...this.handlers.keys()].find(
        (key) => this.handlers.has(key) && matchPath(key, target),
      ) ?? target;
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recorded = {
      body: isJson ? await request.json() : null,
      params: matchPath(route, target) ?? {},
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
    };
    this.requests.push({ route, request: recorded });

    try {
      const handler = this.handlers.get(route);
      if (!handler)
        throw new Refusal({ status: 404, message: `No reply is seeded for ${target}.` });
      const reply = await handler(recorded);
      return reply === null ? new Response(null, { status: 204 }) : createJsonResponse(200, reply);
    } catch (error) {
      if (error instanceof Refusal) return createJsonResponse(error.status, error.reply);
      throw error;
    }
  }
}

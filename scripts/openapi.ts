import { routeGroups } from '@tidebell/server/routes/index';
import { ERROR_STATUS, type Access, type Endpoint } from '@tidebell/shared';
import { format } from 'prettier';
import { z } from 'zod';
import manifest from '../package.json' with { type: 'json' };

export const OPENAPI_FILE = new URL('../docs/openapi.json', import.meta.url);

const SECURITY: Record<Access, object[]> = {
  open: [],
  public: [{}, { accessToken: [] }],
  user: [{ accessToken: [] }],
  editor: [{ accessToken: ['editor'] }],
  feed: [{ feedKey: [] }],
};

const failureSchema = z.object({
  ok: z.literal(false),
  error: z.enum(Object.keys(ERROR_STATUS)),
  message: z.string(),
  details: z.unknown().optional(),
});

function jsonSchema(schema: z.ZodType, io: 'input' | 'output') {
  const { $schema, ...converted } = z.toJSONSchema(schema, {
    io,
    // What the format or the type already says only buries the rest.
    override: ({ jsonSchema: part }) => {
      if (part.format) delete part.pattern;
      if (part.minimum === Number.MIN_SAFE_INTEGER) delete part.minimum;
      if (part.maximum === Number.MAX_SAFE_INTEGER) delete part.maximum;
      if (part.additionalProperties === false) delete part.additionalProperties;
    },
  });
  return converted;
}

const content = (schema: z.ZodType, io: 'input' | 'output') => ({
  'application/json': { schema: jsonSchema(schema, io) },
});

function parametersIn(place: 'path' | 'query', schema: z.ZodType = z.object()) {
  const { properties = {}, required = [] } = jsonSchema(schema, 'input');
  return Object.entries(properties).map(([name, value]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: value,
  }));
}

function operation(title: string, { summary, access, params, query, body, record, response, status }: Endpoint) {
  return {
    tags: [title],
    summary,
    security: SECURITY[access],
    parameters: [...parametersIn('path', params), ...parametersIn('query', query)],
    requestBody: body && { content: content(record ? z.array(record) : body, 'input') },
    responses: {
      [status ?? 200]: {
        description: 'Done',
        content: content(z.object({ ok: z.literal(true), data: response }), 'output'),
      },
      default: { $ref: '#/components/responses/Failure' },
    },
  };
}

/** The OpenAPI description of every route that the server mounts. */
function openApiDocument() {
  const paths: Record<string, object> = {};
  for (const { title, endpoints } of routeGroups) {
    for (const endpoint of Object.values(endpoints)) {
      const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = { ...paths[path], [endpoint.method]: operation(title, endpoint) };
    }
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Tidebell API', version: manifest.version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { accessToken: bearer, feedKey: bearer },
      responses: { Failure: { description: 'Refused or failed', content: content(failureSchema, 'output') } },
    },
  };
}

export const renderOpenApi = () => format(JSON.stringify(openApiDocument()), { parser: 'json', printWidth: 200 });

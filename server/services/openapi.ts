import { CALL_NAMES, contract } from '@barbershop/core/contract';
import {
  API_ROOT,
  file,
  nothing,
  pathParameters,
  type Access,
  type Call,
} from '@barbershop/core/contract/call';
import * as z from 'zod';
import type {
  ZodOpenApiOperationObject,
  ZodOpenApiPathsObject,
} from 'zod-openapi';
import manifest from '../../package.json' with { type: 'json' };

const WHO_MAY_CALL: Record<Access, string> = {
  public: 'No token needed.',
  anyone: 'No token needed; with one, also what is open only to its holder.',
  account: 'For anyone signed in.',
  member: 'For barbers and customers.',
  barber: 'For barbers.',
  customer: 'For customers.',
  staff: "For the shop's team.",
  owner: "For the shop's owner.",
};

const errorBody = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });

const asJson = (
  schema: z.ZodType,
): { content: Record<string, { schema: z.ZodType }> } => ({
  content: { 'application/json': { schema } },
});

function answersOf({ output }: Call): ZodOpenApiOperationObject['responses'] {
  if (output === nothing) return { 204: { description: 'Done' } };
  return {
    200: {
      description: 'Done',
      ...(output === file ? { content: { '*/*': {} } } : asJson(output)),
    },
  };
}

function operationOf(name: string, call: Call): ZodOpenApiOperationObject {
  const inPath = pathParameters(call);
  const fields = Object.entries(call.input.shape);
  const rest = fields.filter(([field]) => !inPath.includes(field));
  const others = z.object(Object.fromEntries(rest));
  const hasBody = call.method !== 'GET' && rest.length > 0;
  return {
    operationId: name,
    summary: call.summary,
    description:
      WHO_MAY_CALL[call.access] +
      (call.guests ? " A guest's private link may call it too." : ''),
    security:
      call.access === 'public'
        ? []
        : [{ bearer: [] }, ...(call.access === 'anyone' ? [{}] : [])],
    requestParams: {
      path: z.object(
        Object.fromEntries(fields.filter(([field]) => inPath.includes(field))),
      ),
      ...(!hasBody && { query: others }),
    },
    ...(hasBody && {
      requestBody: {
        ...asJson(others),
        required: !others.safeParse({}).success,
      },
    }),
    responses: {
      ...answersOf(call),
      default: { description: 'Refused', ...asJson(errorBody) },
    },
  };
}

async function describe(): Promise<{ openapi: string }> {
  const { createDocument } = await import('zod-openapi');
  const paths: ZodOpenApiPathsObject = {};
  for (const name of CALL_NAMES) {
    const call: Call = contract[name];
    const path = call.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {
      ...paths[path],
      [call.method.toLowerCase()]: operationOf(name, call),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Barbershop Booking API', version: manifest.version },
    servers: [{ url: API_ROOT }],
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
    paths,
  });
}

let document: Promise<{ openapi: string }> | undefined;

export function openApiDocument(): Promise<{ openapi: string }> {
  return (document ??= describe());
}

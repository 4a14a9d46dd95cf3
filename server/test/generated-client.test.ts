import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { API_ROOT } from '@barbershop/core/contract/call';
import { generateApi } from 'swagger-typescript-api';
import { expect, test } from 'vitest';
import { packageRoot } from '../paths';
import { at } from './seeding';
import { startWorld } from './world';

const world = await startWorld();

test('a client that a public generator makes from the OpenAPI document can book', async () => {
  const { serviceId } = await world.shop();
  const { token } = await world.customer();
  const output = join(packageRoot, 'dist/generated-client');
  const spec: any = await world.nobody.describeApi({});
  await generateApi({ spec, output, fileName: 'api.ts', silent: true });
  const { Api } = await import(join(output, 'api.ts'));
  rmSync(output, { recursive: true });

  const client = new Api({
    baseUrl: world.origin + API_ROOT,
    securityWorker: () => ({ headers: { authorization: `Bearer ${token}` } }),
  });
  const { data } = await client.appointments.requestAppointment({
    serviceId,
    startAt: at(12, '10:00'),
  });
  expect(data.status).toBe('requested');
  expect(spec.paths['/appointments'].post.requestBody.required).toBe(true);
});

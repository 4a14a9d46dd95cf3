import { expect, test } from 'vitest';
import { recentAnswers } from '../http/recent-answers';
import { purgeDeletedAccounts } from '../jobs/purge';
import { samplePhoto } from './full-book';
import { teamShop } from './team-world';
import { at, startWorld } from './world';

const world = await startWorld();

test('an agenda that was read before shows what its customer has changed since', async () => {
  const shop = await teamShop(world);
  const { api, link } = await shop.client();
  await shop.book(at(12, '09:00'), { ...link, note: 'Short' });
  const visit = async (by = shop.api) =>
    (await by.listAppointments({})).items[0];
  await visit();

  await api.editProfile({ fullName: 'Cam Renamed' });
  expect((await visit()).customerName).toBe('Cam Renamed');
  await api.editProfile({ phone: '2025550143' });
  expect((await visit()).customerPhone).toBe('2025550143');
  const { photoUrl } = await api.setProfilePhoto({
    base64: await samplePhoto(),
  });
  expect((await visit()).customerPhotoUrl).toBe(photoUrl);

  await api.deleteAccount({});
  expect(await visit()).toMatchObject({
    customerName: 'Deleted customer',
    note: 'Short',
  });
  const inPortuguese = world.as(shop.token, { 'accept-language': 'pt-BR' });
  expect((await visit(inPortuguese)).customerName).toBe('Cliente excluído');
  await purgeDeletedAccounts(world.backend);
  expect((await visit()).note).toBeNull();
});

test('two shops that ask alike at the same revision each get their own agenda', async () => {
  for (const shop of [await teamShop(world), await teamShop(world)]) {
    const { id } = await shop.book(at(12, '09:00'));
    expect((await shop.api.listAppointments({})).items).toMatchObject([{ id }]);
  }
});

test('callers share one read, a failure is not kept, and no crowd or size loses an answer', async () => {
  const reuse = recentAnswers();
  let reads = 0;
  const read = async () => ++reads;
  await expect(
    reuse('a', () => Promise.reject(new Error('Down'))),
  ).rejects.toThrow('Down');
  expect((await Promise.all([reuse('a', read), reuse('a', read)])).join()).toBe(
    '1,1',
  );

  const many = Array.from({ length: 1500 }, (_, nth) => nth);
  expect(
    (
      await Promise.all(many.map((nth) => reuse(`${nth}`, async () => nth)))
    ).join(),
  ).toBe(many.join());
  expect(await reuse('huge', async () => 'x'.repeat(2 ** 25))).toHaveLength(
    2 ** 25 + 2,
  );
});

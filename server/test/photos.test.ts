import sharp from 'sharp';
import { expect, test } from 'vitest';
import { refusal, startWorld } from './world';

const world = await startWorld();

const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const encoded = async (image: ReturnType<typeof sharp>) =>
  (await image.toBuffer()).toString('base64');
const download = (url: string | null) => fetch(world.origin + url);

test('a photo is turned upright, shrunk and stripped of its position', async () => {
  const { api, shopId } = await world.shop();
  const taken = picture(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 54/1 0/1' },
    });
  const { photoUrl } = await api.setShopPhoto({
    shopId,
    base64: await encoded(taken.jpeg()),
  });

  const served = await sharp(
    await (await download(photoUrl)).arrayBuffer(),
  ).metadata();
  expect([served.width, served.height, served.exif]).toEqual([
    512,
    1024,
    undefined,
  ]);
  expect(
    (
      await sharp(
        await (await download(`${photoUrl}?size=thumbnail`)).arrayBuffer(),
      ).metadata()
    ).width,
  ).toBe(240);
});

test('a replaced or removed photo is deleted', async () => {
  const { api } = await world.customer();
  const base64 = await encoded(picture(10, 10).png());
  const first = await api.setProfilePhoto({ base64 });
  const second = await api.setProfilePhoto({ base64 });
  expect([
    (await download(first.photoUrl)).status,
    (await download(second.photoUrl)).status,
  ]).toEqual([404, 200]);
  expect((await api.setProfilePhoto({ base64: null })).photoUrl).toBeNull();
  expect((await download(second.photoUrl)).status).toBe(404);
});

test('what is not a usable JPEG or PNG is refused with the cause, and the old photo stays', async () => {
  const { api } = await world.customer();
  const good = await encoded(picture(400, 400).jpeg());
  const { photoUrl } = await api.setProfilePhoto({ base64: good });
  const cause = async (base64: string) =>
    (await refusal(api.setProfilePhoto({ base64 }))).message;
  expect(await cause(await encoded(picture(10, 10).gif()))).toMatch(
    /JPEG or a PNG/,
  );
  expect(await cause(good.slice(0, 600))).toMatch(/damaged/);
  expect(await cause(await encoded(picture(8000, 6500).png()))).toMatch(
    /megapixels/,
  );
  expect(
    await cause(Buffer.alloc(5 * 1024 * 1024 + 1).toString('base64')),
  ).toMatch(/5 MB/);
  expect((await api.readProfile({})).photoUrl).toBe(photoUrl);
});

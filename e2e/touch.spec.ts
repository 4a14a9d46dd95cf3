import { expect, openApp, test } from './harness';

test.use({ hasTouch: true });

test('a field keeps its caret through a swipe, and loses it once left', async ({
  page,
  seed,
}) => {
  await openApp(page, await seed.shop(), '/customers');
  const search = page.getByLabel(/^Search name/);
  const selection = () => page.evaluate(() => getSelection()?.type);
  await search.tap();
  await page.keyboard.type('An');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.synthesizeScrollGesture', {
    x: 200,
    y: 500,
    yDistance: -80,
    gestureSourceType: 'touch',
  });
  expect(await selection()).toBe('Caret');
  await page.keyboard.type('a');
  await expect(search).toHaveValue('Ana');

  await page.getByRole('tab', { name: 'Shop' }).tap();
  await page.getByRole('tab', { name: 'Agenda' }).tap();
  expect(await selection()).toBe('None');
});

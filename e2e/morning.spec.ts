import { expect, test } from '@playwright/test';

const RAINY_MORNING = '/?now=2027-10-27T07:05&weather=rain&city=Seoul';

/** Counts React's commits, through the hook that React offers its developer tools. */
function countCommits() {
  window.commits = 0;
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    renderers: new Map(),
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: () => (window.commits += 1),
  };
}

async function commitsDuring(page, action) {
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(2500);
  const before = await page.evaluate(() => window.commits);
  expect(before).toBeGreaterThan(0);
  await action();
  return (await page.evaluate(() => window.commits)) - before;
}

async function openMorning(page) {
  await page.addInitScript(countCommits);
  await page.goto(RAINY_MORNING);
  await expect(page.getByRole('button', { name: /Seoul, Rain/ })).toBeVisible();
}

async function dragCorner(page, left, up) {
  const { x, y, width, height } = await page.getByTestId('page-corner').boundingBox();
  const start = { x: x + width - 25, y: y + height - 25 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - left, start.y - up, { steps: 20 });
}

async function tearOff(page) {
  await dragCorner(page, 150, 150);
  await page.mouse.up();
  await expect(page.getByTestId('page-corner')).toHaveCount(0);
}

async function paintingMoves(page) {
  await page.waitForTimeout(2500);
  const before = await page.getByTestId('painting').screenshot();
  await page.waitForTimeout(300);
  return !before.equals(await page.getByTestId('painting').screenshot());
}

test('with no scenario, the app opens on today with a forecast', async ({ page }) => {
  await page.goto('/');
  const today = new Date().toLocaleDateString('en-US', {
    dateStyle: 'full',
    timeZone: 'Asia/Seoul',
  });
  await expect(page.getByRole('heading', { name: today })).toBeVisible();
  await expect(page.getByRole('button', { name: /Seoul, Clear/ })).toBeVisible();
});

test('a scenario’s weather replaces the cached forecast', async ({ page }) => {
  await openMorning(page);
  await page.goto('/?now=2027-10-27T07:30&weather=snow');
  await expect(page.getByRole('button', { name: /Seoul, Snow/ })).toBeVisible();
});

test('a long pull tears the page, and it stays torn', async ({ page }) => {
  await openMorning(page);
  await tearOff(page);
  await page.reload();
  await expect(page.getByRole('img', { name: /autumn, rain, day/ })).toBeVisible();
});

test('a short pull leaves the page', async ({ page }) => {
  await openMorning(page);
  await dragCorner(page, 100, 100);
  await page.mouse.up();
  await page.waitForTimeout(1500);
  await expect(page.getByTestId('page-corner')).toBeVisible();
});

test('React does not render during a drag', async ({ page }) => {
  await openMorning(page);
  expect(await commitsDuring(page, () => dragCorner(page, 220, 300))).toBe(0);
});

test('rain falls without a React render', async ({ page }) => {
  await openMorning(page);
  await tearOff(page);
  const commits = await commitsDuring(page, async () => {
    expect(await paintingMoves(page)).toBe(true);
  });
  expect(commits).toBe(0);
});

test('Calm pans without a React render', async ({ page }) => {
  await openMorning(page);
  await page.getByRole('button', { name: 'Calm' }).click();
  await page.getByRole('button', { name: 'Start' }).click();
  const painting = page.getByRole('img', { name: /autumn, rain, day/ });
  const commits = await commitsDuring(page, async () => {
    const before = await painting.boundingBox();
    await page.waitForTimeout(2000);
    expect(await painting.boundingBox()).not.toEqual(before);
  });
  expect(commits).toBe(0);
});

test('under reduced motion the page fades, and the rain holds still', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openMorning(page);
  await tearOff(page);
  expect(await paintingMoves(page)).toBe(false);
});

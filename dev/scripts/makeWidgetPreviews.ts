// Photographs the widget gallery of a running `npm run dev`, for the launcher's list of widgets.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import nativeList from '@mistleaf/mobile/widgets.json';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { chromiumPath } from './chromium';

const SCENARIO = 'show=widgets&now=2027-10-27T10:05&data=sample&city=Seoul&weather=clear&theme=1';
const APP_FOLDER = path.join(__dirname, '../../apps/mobile');

/** Leaves a widget's corners clear, to show the launcher's own background. */
const NO_WALLPAPER = 'main { background: none !important }';

async function photograph(page: Page, widgetName: string, file: string): Promise<void> {
  const widget = page.getByTestId(widgetName).first();
  const picture = await widget.screenshot({ omitBackground: true, style: NO_WALLPAPER });
  await mkdir(path.dirname(file), { recursive: true });
  await sharp(picture).webp({ quality: 85, smartSubsample: true }).toFile(file);
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage({
      deviceScaleFactor: 2,
      locale: 'en-GB',
      timezoneId: 'Asia/Seoul',
    });
    // Cuts off Fast Refresh, whose badge would get into the pictures.
    await page.routeWebSocket(/./, () => {});
    await page.goto(`http://localhost:8081/?${SCENARIO}`, {
      waitUntil: 'networkidle',
      timeout: 240_000,
    });
    for (const { name, previewImage } of nativeList.widgets) {
      await photograph(page, name, path.join(APP_FOLDER, previewImage));
    }
  } finally {
    await browser.close();
  }
}

void main();

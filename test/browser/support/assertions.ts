import { expect } from '@playwright/test';

/** `expectedTexts` maps the suffix of a `home-*` test id to its text. */
export async function expectHome(page, expectedTexts) {
  for (const [name, text] of Object.entries(expectedTexts)) {
    await expect(page.getByTestId(`home-${name}`)).toHaveText(text);
  }
}

/** Returns the x coordinate of each stamina point of the History chart. */
export async function readChartPoints(page) {
  const pathData = await page.getByTestId('chart-dots-stamina').getAttribute('d');
  return [...pathData.matchAll(/M([\d.]+)/g)].map((match) => Number(match[1]));
}

/** Returns the fraction of light pixels in the part of `image` that corresponds to `regionBox`. */
export function measureLightFraction(image, imageBox, regionBox) {
  const convertToPixels = (points) => Math.round((points * image.width) / imageBox.width);
  const left = convertToPixels(regionBox.x - imageBox.x);
  const top = convertToPixels(regionBox.y - imageBox.y);
  const width = convertToPixels(regionBox.width);
  const height = convertToPixels(regionBox.height);

  let lightPixelCount = 0;
  for (let y = top; y < top + height; y++) {
    for (let x = left; x < left + width; x++) {
      const greenValue = image.data[(y * image.width + x) * 4 + 1];
      if (greenValue > 180) lightPixelCount += 1;
    }
  }
  return lightPixelCount / (width * height);
}

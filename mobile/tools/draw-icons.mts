// Redraws assets/*.png from the brand mark: npx tsx mobile/tools/draw-icons.mts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { BRAND } from '../src/brand';

const { ground, cornerRadius, trail, line, lineWidth, point } = BRAND;

const mark = `
  <path d="${trail}" stroke="${line}" stroke-width="${lineWidth}" stroke-linecap="round" fill="none"/>
  <circle cx="${point.cx}" cy="${point.cy}" r="${point.r}" fill="${point.fill}"/>`;

const drawings = {
  icon: `<rect width="100" height="100" fill="${ground}"/>${mark}`,
  // Android crops an adaptive icon to its middle.
  'icon-foreground': `<g transform="translate(17 17) scale(0.66)">${mark}</g>`,
  splash: `<rect width="100" height="100" rx="${cornerRadius}" fill="${ground}"/>${mark}`,
};

for (const [name, drawing] of Object.entries(drawings)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9, palette: true })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}

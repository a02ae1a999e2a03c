/** Draws the app's icons into `mobile/assets`. Run it with `npx tsx scripts/draw-icons.ts`. */
import { fileURLToPath } from 'node:url';
import { colors } from '@cuetown/contract';
import sharp from 'sharp';
import { ballColors } from '../mobile/src/theme/palette.js';

// The mark is a map pin that holds the 8 ball, on a canvas from -512 to 512.
const PIN =
  'M-24 370 C-110 280 -290 110 -290 -80 A290 290 0 1 1 290 -80 C290 110 110 280 24 370 Q0 394 -24 370 Z';

const disc = (radius: number, fill: string) => `<circle cy="-80" r="${radius}" fill="${fill}"/>`;
const eight = (ink: string) =>
  `<g fill="none" stroke="${ink}" stroke-width="24"><ellipse cy="-114" rx="31" ry="29"/><ellipse cy="-51" rx="37" ry="34"/></g>`;

const DEFINITIONS = `
  <radialGradient id="lamp" cx="0.5" cy="0.1" r="0.95">
    <stop stop-color="${colors.accentDeep}" stop-opacity="0.42"/><stop offset="1" stop-color="${colors.header}" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="cloth" x2="0.6" y2="1">
    <stop stop-color="${colors.accent}"/><stop offset="1" stop-color="${colors.accentDeep}"/>
  </linearGradient>
  <radialGradient id="shine" cx="0.3" cy="0.2" r="0.5">
    <stop stop-color="${ballColors.ivory}" stop-opacity="0.4"/><stop offset="1" stop-color="${ballColors.ivory}" stop-opacity="0"/>
  </radialGradient>
  <mask id="stencil">
    <path d="${PIN}" fill="white"/>${disc(220, 'black')}${disc(116, 'white')}${eight('black')}
  </mask>`;

const square = (fill: string) => `<rect x="-512" y="-512" width="1024" height="1024" fill="${fill}"/>`;
const scaled = (factor: number, drawing: string) => `<g transform="scale(${factor})">${drawing}</g>`;

const GROUND = square(colors.background) + square('url(#lamp)');
const BALL =
  disc(220, ballColors.ink) + disc(220, 'url(#shine)') + disc(116, ballColors.ivory) + eight(ballColors.ink);
const MARK = `<path d="${PIN}" fill="url(#cloth)"/>${BALL}`;
const STENCIL = `<path d="${PIN}" fill="white" mask="url(#stencil)"/>`;

/** Android may crop an icon to a circle 61% as wide as its canvas. */
const ANDROID_SAFE = 0.68;

async function draw(name: string, drawing: string, { pixels = 1024, opaque = false } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024"><defs>${DEFINITIONS}</defs>${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(pixels)
    .flatten(opaque)
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)));
}

// The App Store refuses an icon that has an alpha channel.
await draw('icon', GROUND + MARK, { opaque: true });
await draw('android-background', GROUND, { opaque: true });
await draw('android-foreground', scaled(ANDROID_SAFE, MARK));
await draw('android-monochrome', scaled(ANDROID_SAFE, STENCIL));
await draw('splash', MARK);
await draw('favicon', scaled(1.3, MARK), { pixels: 96 });

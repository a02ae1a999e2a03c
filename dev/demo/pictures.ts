import sharp from 'sharp';
import { chance, pick } from './town.js';

const BALLS = [
  '#F5C321',
  '#2F6BE8',
  '#D9302C',
  '#7A46C9',
  '#EE7D22',
  '#1E9E6A',
  '#8A2A22',
  '#17171A',
  '#F5C321',
];
const CLOTHS = ['#178A5A', '#1C6FB0', '#137A4E', '#8C2434'];

const one = (seed: string, items: string[]) => pick(seed, items, 1).join();

const SHADES = `<defs>
  <radialGradient id="shine" cx=".35" cy=".3" r=".8"><stop stop-color="#fff" stop-opacity=".5"/><stop offset=".4" stop-color="#fff" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></radialGradient>
  <radialGradient id="lamp" r=".75"><stop stop-opacity="0"/><stop offset="1" stop-opacity=".45"/></radialGradient></defs>`;

const draw = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${SHADES}${shapes}</svg>`,
    ),
  )
    .jpeg({ quality: 92 })
    .toBuffer();

const lit = (attributes: string, colour: string) =>
  `<rect ${attributes} fill="${colour}"/><rect ${attributes} fill="url(#lamp)"/>`;

/** Ball 0 is the cue ball. */
function ball(number: number, x: number, y: number, r: number): string {
  const face = `<circle r="${r * 0.5}" fill="#FBFAF5"/><text y="${r * 0.26}" font-size="${r * 0.75}" font-family="sans-serif" font-weight="bold" text-anchor="middle">${number}</text>`;
  return `<g transform="translate(${x} ${y})"><circle cx="${r * 0.15}" cy="${r * 0.2}" r="${r}" opacity=".3"/>
    <circle r="${r}" fill="${BALLS[number - 1] ?? '#FBFAF5'}"/>${number ? face : ''}<circle r="${r}" fill="url(#shine)"/></g>`;
}

export function tableLayout(seed: string): Promise<Buffer> {
  const pockets = [48, 600, 1152].flatMap((x) =>
    [48, 652].map((y) => `<circle cx="${x}" cy="${y}" r="30" fill="#0B0B0B"/>`),
  );
  const numbers = pick(seed, [0, 9, 8, ...pick(seed, [1, 2, 3, 4, 5, 6, 7], 3)], 6);
  const balls = numbers.map((number, lane) =>
    ball(
      number,
      130 + lane * 170 + chance(`${seed}x${lane}`) * 90,
      120 + chance(`${seed}y${lane}`) * 460,
      30,
    ),
  );
  return draw(
    1200,
    700,
    `<rect width="1200" height="700" fill="#4A2A14"/>${lit('x="44" y="44" width="1112" height="612"', one(seed, CLOTHS))}${pockets.join('')}${balls.join('')}`,
  );
}

export function portrait(seed: string): Promise<Buffer> {
  const skin = one(`${seed}skin`, ['#F1C9A5', '#D9A273', '#B57847', '#8A5633', '#613A22']);
  const hair = one(`${seed}hair`, ['#1E1A18', '#3C2A1E', '#6B4423', '#8D8D8D']);
  const shirt = one(`${seed}shirt`, BALLS);
  return draw(
    400,
    400,
    `${lit('width="400" height="400"', one(seed, ['#3E8E7E', '#4F7CAC', '#B08A4A', '#8E5EA2', '#6B8F47']))}
    <ellipse cx="200" cy="420" rx="160" ry="125" fill="${shirt}"/><circle cx="200" cy="160" r="${88 + chance(seed) * 22}" fill="${hair}"/>
    <rect x="170" y="240" width="60" height="85" rx="30" fill="${skin}"/><ellipse cx="200" cy="190" rx="76" ry="84" fill="${skin}"/>
    <g fill="#1E1A18"><circle cx="172" cy="185" r="7"/><circle cx="228" cy="185" r="7"/></g>
    <path d="M174 224 Q200 246 226 224" fill="none" stroke="#1E1A18" stroke-width="6" stroke-linecap="round"/>`,
  );
}

export function gear(category: string, seed: string): Promise<Buffer> {
  if (category === 'table') return tableLayout(seed);
  const colour = one(`${seed}gear`, ['#2B1A10', '#15151A', '#5A2A18', '#20324A']);
  const cue = (
    y: number,
  ) => `<path d="M-60 ${y - 26} L960 ${y - 9} V${y + 9} L-60 ${y + 26}Z" fill="#E3C48F"/><rect x="935" y="${y - 9}" width="25" height="18" fill="#5AB0FF"/>
    <path d="M-60 ${y - 26} L300 ${y - 20} L520 ${y} L300 ${y + 20} L-60 ${y + 26}Z" fill="${colour}"/><rect x="210" y="${y - 22}" width="12" height="44" fill="#E8E2D0"/>`;
  const shapes: Record<string, string> = {
    cue: cue(450) + ball(0, 600, 580, 56),
    case: `<rect x="20" y="360" width="860" height="180" rx="70" fill="${colour}"/><rect x="190" y="395" width="380" height="110" rx="28" fill="#fff" opacity=".12"/><rect x="700" y="360" width="12" height="180" fill="#C9B27C"/>`,
  };
  const rack = [
    [1, 450, 310],
    [2, 370, 450],
    [8, 530, 450],
    [3, 290, 590],
    [9, 450, 590],
    [5, 610, 590],
  ] as const;
  const subject = shapes[category]
    ? `<g transform="rotate(-38 450 450)">${shapes[category]}</g>`
    : rack.map(([number, x, y]) => ball(number, x, y, 78)).join('');
  return draw(900, 900, lit('width="900" height="900"', one(seed, CLOTHS)) + subject);
}

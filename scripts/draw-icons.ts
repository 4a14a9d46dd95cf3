// Draws the barber's pole, and from it every image in client/assets.
import { join } from 'node:path';
import sharp from 'sharp';
import { GRADIENTS } from '../client/theme/colors';
import { packageRoot } from '../server/paths';

const [NIGHT, NAVY] = GRADIENTS.hero;

/** 56 wide and 140 high. Without colours, the stripes are cut out of a white silhouette. */
function pole(colours?: [string, string]): string {
  const stripes = [14, 42, 70, 98, 126]
    .map(
      (top, index) =>
        `<path d="M8 ${top + 14}l40 -26v14l-40 26z" fill="${colours?.[index % 2] ?? 'white'}"/>`,
    )
    .join('');
  return `<clipPath id="glass"><rect x="8" y="24" width="40" height="92"/></clipPath>
    <g clip-path="url(#glass)">${colours ? '<rect width="56" height="140" fill="white"/>' : ''}${stripes}</g>
    <g fill="white">
      <path d="M14 12a14 12 0 0 1 28 0zM14 128a14 12 0 0 0 28 0z"/>
      <rect x="2" y="14" width="52" height="8" rx="4"/>
      <rect x="2" y="118" width="52" height="8" rx="4"/>
    </g>`;
}

const PAINTED = pole(['#3B82F6', '#EF4444']);
const BACKDROP = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${NAVY}"/><stop offset="1" stop-color="${NIGHT}"/></linearGradient>
  <rect width="140" height="140" fill="url(#sky)"/>`;

/** `share` is how much of the square's height the pole takes. */
async function draw(
  name: string,
  pixels: number,
  art: string,
  share: number,
  backdrop = '',
): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 140 140">
    ${backdrop}<g transform="translate(70 70) scale(${share}) translate(-28 -70)">${art}</g></svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  await (backdrop ? image.removeAlpha() : image)
    .png()
    .toFile(join(packageRoot, 'client/assets', name));
}

await draw('icon.png', 1024, PAINTED, 0.72, BACKDROP);
await draw('adaptive-icon.png', 1024, PAINTED, 0.52);
await draw('mark.png', 512, PAINTED, 1);
await draw('notification-icon.png', 96, pole(), 0.92);

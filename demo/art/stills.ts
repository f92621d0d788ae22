import { videos } from '../catalogue';
import { droplet } from './motifs';
import { palettes, type Palette } from './palettes';
import { productArt, standing } from './products';
import { shotFor } from './storyboard';
import { blurred, box, flat, line, oval, path, place, verticalBlend, WHITE, type Svg } from './svg';

export const PHOTO_SIZE = 720;
export const AVATAR_SIZE = 256;
export const ICON_SIZE = 1024;

const { aqua, rose, apricot, lilac, sage, butter, night } = palettes;
const STUDIO_WALLS = [rose, sage, apricot, aqua, lilac, butter, aqua];

export function studioPhoto(slug: string, position: number): Svg {
  const { light, wall } = STUDIO_WALLS[position % STUDIO_WALLS.length] ?? aqua;
  return [
    verticalBlend(box(0, 0, 720, 560), light, wall),
    flat(oval(360, 350, 270), WHITE, 0.4),
    verticalBlend(box(0, 550, 720, 170), light, wall),
    standing(slug, 360, 630, 1.5),
  ].join('');
}

/** The product up close, in the scene of the first video that shows it. */
export function settingPhoto(slug: string): Svg {
  const video = videos.find(({ productSlugs }) => productSlugs.includes(slug));
  if (!video) throw new Error(`No video shows the product "${slug}".`);
  const { scene, palette } = shotFor(video.slug);
  const setting = scene(palette);
  // The blur fades out at the picture's edges, so the sharp scene lies beneath it.
  return place(setting + blurred(setting), -108, -390, 1.3) + standing(slug, 360, 668, 1.68);
}

const emblem = (slug: string): Svg => place(productArt(slug), 38, 28, 0.45);

const EMBLEMS: Record<string, [Palette, Svg]> = {
  dewy_lab: [aqua, place(droplet('#3FA3D8'), 128, 126, 2.6)],
  ongi_table: [apricot, emblem('ramyeon-pot')],
  daily_gear: [sage, emblem('camping-lantern')],
  glow_diary: [rose, emblem('velvet-lipstick')],
  home_cafe_log: [butter, emblem('ceramic-mug')],
  weekend_camp: [night, emblem('two-person-tent')],
  seoul_fit: [apricot, emblem('everyday-hoodie')],
  small_room: [lilac, emblem('mushroom-lamp')],
};

export function avatar(handle: string): Svg {
  const entry = EMBLEMS[handle];
  if (!entry) throw new Error(`No emblem for the member "${handle}".`);
  const [palette, art] = entry;
  return verticalBlend(box(0, 0, AVATAR_SIZE, AVATAR_SIZE), palette.light, palette.wall) + art;
}

const GREEN = '#4CAF50';
const NAVY = '#00182A';
const PLAY = path('M-52 0L84 80L-52 160Z');

const mark = [
  line(path('M-108-130V-176A108 108 0 0 1 108-176V-130'), GREEN, 44),
  flat(
    path(
      'M-190-140H190Q230-140 234-100L262 236Q266 300 204 300H-204Q-266 300-262 236L-234-100Q-230-140-190-140Z',
    ),
    GREEN,
  ),
  flat(PLAY, NAVY),
  line(PLAY, NAVY, 36),
].join('');

const centredMark = (scale: number): Svg => place(mark, ICON_SIZE / 2, ICON_SIZE / 2, scale);

export const icons = [
  {
    name: 'icon',
    size: ICON_SIZE,
    opaque: true,
    art: flat(box(0, 0, ICON_SIZE, ICON_SIZE), NAVY) + centredMark(1.1),
  },
  // Android may mask everything outside the middle two thirds.
  { name: 'adaptive-icon', size: ICON_SIZE, opaque: false, art: centredMark(0.76) },
  { name: 'splash-icon', size: ICON_SIZE, opaque: false, art: centredMark(1.4) },
  {
    name: 'favicon',
    size: 64,
    opaque: false,
    art: flat(box(0, 0, ICON_SIZE, ICON_SIZE, 220), NAVY) + centredMark(1.3),
  },
];

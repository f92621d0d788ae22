import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import { lettersOf, type Subtitle, subtitleRows } from '@bogosa/contract';

import { OUTPUT } from './plan';

const FONT_FILES = [
  '@expo-google-fonts/nanum-gothic/700Bold/NanumGothic_700Bold.ttf',
  '@expo-google-fonts/noto-emoji/700Bold/NotoEmoji_700Bold.ttf',
].map((font) => createRequire(import.meta.url).resolve(font));

// WrapStyle 2 leaves the rows as they are given.
const SCRIPT_HEADER = `[Script Info]
ScriptType: v4.00+
PlayResX: ${OUTPUT.width}
PlayResY: ${OUTPUT.height}
WrapStyle: 2
ScaledBorderAndShadow: yes
YCbCr Matrix: TV.709

[V4+ Styles]
Format: Name, Fontname, Fontsize, PrimaryColour, OutlineColour, Bold, BorderStyle, Outline, Shadow, Alignment, MarginL, MarginR, MarginV
Style: Default,NanumGothic,${OUTPUT.subtitleSize},&H00FFFFFF,&H00000000,-1,1,4,0,2,120,120,${OUTPUT.subtitleBottom}

[Events]
Format: Start, End, Style, Text
`;

// libass finds most emoji only in a font that fontconfig lists, so the folder is listed there too.
const FONT_CONFIG = `<fontconfig>
  <cachedir>font-cache</cachedir>
  <dir prefix="cwd">fonts</dir>
  <include ignore_missing="yes">/etc/fonts/fonts.conf</include>
</fontconfig>`;

const WORD_JOINER = '\u2060';
const EMOJI = /\p{Emoji_Presentation}|\uFE0F/u;

/**
 * Writes the script and its fonts into ffmpeg's working folder and gives the filter that burns
 * them in. Neither a member's text nor a path ever becomes part of the filter graph.
 */
export async function prepareSubtitles(
  folder: string,
  lines: Subtitle[],
): Promise<{ filter: string; env: NodeJS.ProcessEnv }> {
  await mkdir(join(folder, 'fonts'), { recursive: true });
  await Promise.all(
    FONT_FILES.map((font) => copyFile(font, join(folder, 'fonts', basename(font)))),
  );
  const events = lines.map(
    (line) =>
      `Dialogue: ${clock(line.startMs)},${clock(line.endMs)},Default,${asText(line.text)}\n`,
  );
  await writeFile(join(folder, 'subtitles.ass'), SCRIPT_HEADER + events.join(''));
  const fontConfig = join(folder, 'fonts.conf');
  await writeFile(fontConfig, FONT_CONFIG);
  return {
    filter: 'ass=subtitles.ass:fontsdir=fonts',
    env: { ...process.env, FONTCONFIG_FILE: fontConfig },
  };
}

/** A moment early, since ffmpeg takes the frame at 200 ms for one at 199.99. */
function clock(ms: number): string {
  return new Date(Math.max(0, ms - 1)).toISOString().slice(12, 22);
}

function asText(text: string): string {
  return subtitleRows(text)
    .map((row) => lettersOf(row).map(asLetter).join(''))
    .join('\\N');
}

function asLetter(letter: string): string {
  const literal = letter
    .replace(/\p{Cc}/gu, '')
    // The format has no escape for a backslash; an invisible character parts it from an N or an h.
    .replaceAll('\\', `\\${WORD_JOINER}`)
    .replace(/[{}]/g, '\\$&');
  return EMOJI.test(letter) ? `{\\fnNoto Emoji}${literal}{\\fn}` : literal;
}

import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import sharp, {type OverlayOptions} from 'sharp';
import {renderScenes} from './render/images';
import {createScenes} from './render/scene';
import {sampleFrames} from './rig/timeline';
import {selectDemos, type ExerciseDemo} from './selectDemos';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../out/demos');
const COLUMN_COUNT = 3;
const ROW_COUNT = 6;
const MOMENT_SIZE = {width: 200, height: 190};
/** Fractions of the loop that each cell shows. */
const MOMENT_PHASES = [0, 0.25, 0.5];
const CAPTION_HEIGHT = 22;
const CELL_WIDTH = MOMENT_SIZE.width * MOMENT_PHASES.length + 16;
const CELL_HEIGHT = MOMENT_SIZE.height + CAPTION_HEIGHT;
const THEMES = {
  light: {background: '#ECF1F4', text: '#11181C'},
  dark: {background: '#171717', text: '#FFFFFF'},
};

async function renderCell(
  {exercise, demo}: ExerciseDemo,
  cellIndex: number,
  caption: string,
  textColor: string,
): Promise<OverlayOptions[]> {
  const frames = sampleFrames(demo);
  const moments = MOMENT_PHASES.flatMap(
    phase => frames.find(frame => frame.phase >= phase - 1e-6) ?? [],
  );
  const images = await renderScenes(createScenes(demo, moments, exercise.muscles), MOMENT_SIZE);
  const left = (cellIndex % COLUMN_COUNT) * CELL_WIDTH;
  const top = Math.floor(cellIndex / COLUMN_COUNT) * CELL_HEIGHT;
  const captionSvg = `<svg width="${CELL_WIDTH}" height="${CAPTION_HEIGHT}"><text x="6" y="17" font-size="15" font-family="sans-serif" fill="${textColor}">${caption}</text></svg>`;
  return [
    {input: Buffer.from(captionSvg), left, top},
    ...images.map((input, index) => ({
      input,
      left: left + index * MOMENT_SIZE.width,
      top: top + CAPTION_HEIGHT,
    })),
  ];
}

async function renderContactSheets(): Promise<void> {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {dark: {type: 'boolean'}, numbered: {type: 'boolean'}},
  });
  const themeName = values.dark ? 'dark' : 'light';
  const {background, text} = THEMES[themeName];
  const demos = selectDemos(positionals);
  const cellCount = COLUMN_COUNT * ROW_COUNT;
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  for (let firstIndex = 0; firstIndex < demos.length; firstIndex += cellCount) {
    const cells = await Promise.all(
      demos
        .slice(firstIndex, firstIndex + cellCount)
        .map((entry, index) =>
          renderCell(
            entry,
            index,
            values.numbered ? String(firstIndex + index + 1) : entry.exercise.id,
            text,
          ),
        ),
    );
    const outputPath = path.join(
      OUTPUT_DIRECTORY,
      `${themeName}-${firstIndex / cellCount + 1}.png`,
    );
    const height = Math.ceil(cells.length / COLUMN_COUNT) * CELL_HEIGHT;
    await sharp({create: {width: COLUMN_COUNT * CELL_WIDTH, height, channels: 3, background}})
      .composite(cells.flat())
      .toFile(outputPath);
    console.log(outputPath);
  }
}

renderContactSheets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});

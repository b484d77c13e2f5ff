import {existsSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {exercises} from '../exercises';
import {ASSET_DIRECTORY, createIndexSource, getAssetFileNames} from './assetIndex';
import {renderAnimation, renderThumbnail} from './render/images';
import {selectDemos} from './selectDemos';

function hasAssets(exerciseId: string): boolean {
  return Object.values(getAssetFileNames(exerciseId)).every(fileName =>
    existsSync(path.join(ASSET_DIRECTORY, fileName)),
  );
}

async function renderDemos(exerciseIds: string[]): Promise<void> {
  for (const {exercise, demo} of selectDemos(exerciseIds)) {
    const fileNames = getAssetFileNames(exercise.id);
    const animation = await renderAnimation(demo, exercise.muscles);
    const thumbnail = await renderThumbnail(demo, exercise.muscles);
    await writeFile(path.join(ASSET_DIRECTORY, fileNames.animation), animation);
    await writeFile(path.join(ASSET_DIRECTORY, fileNames.thumbnail), thumbnail);
    console.log(`${exercise.id}: ${Math.round((animation.length + thumbnail.length) / 1000)} kB`);
  }
  const renderedIds = exercises.map(({id}) => id).filter(hasAssets);
  await writeFile(path.join(ASSET_DIRECTORY, 'index.ts'), createIndexSource(renderedIds));
}

renderDemos(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});

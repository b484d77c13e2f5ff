// Writes <article id>.m4a and durations.json. Needs festival, festvox-us-slt-hts and ffmpeg.
// Usage: npx tsx content/audio/generateAudio.ts [article id ...]
import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {articleSources} from '../articles/articleSources';

function getAudioPath(articleId: string): string {
  return path.join(__dirname, `${articleId}.m4a`);
}

function synthesizeSpeech(narration: string, outputPath: string): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tickset-audio-'));
  const wavePath = path.join(temporaryDirectory, 'speech.wav');
  try {
    execFileSync('text2wave', ['-eval', '(voice_cmu_us_slt_arctic_hts)', '-o', wavePath], {
      input: narration,
    });
    // atempo slows the voice from about 180 words a minute to about 160.
    const encoding = '-af atempo=0.88,loudnorm=I=-16 -ar 32000 -ac 1 -c:a aac -b:a 48k'.split(' ');
    // faststart puts the index first, so that playback starts before the download ends.
    const container = ['-movflags', '+faststart'];
    execFileSync('ffmpeg', [
      '-v',
      'error',
      '-y',
      '-i',
      wavePath,
      ...encoding,
      ...container,
      outputPath,
    ]);
  } finally {
    rmSync(temporaryDirectory, {recursive: true});
  }
}

function measureSeconds(audioPath: string): number {
  const options = '-v error -show_entries format=duration -of csv=p=0'.split(' ');
  return Math.round(Number(execFileSync('ffprobe', [...options, audioPath], {encoding: 'utf8'})));
}

function generateAudio(selectedIds: string[]): void {
  const durations: Record<string, number> = {};
  for (const {id, narration} of articleSources) {
    if (selectedIds.length === 0 || selectedIds.includes(id)) {
      synthesizeSpeech(narration, getAudioPath(id));
    }
    durations[id] = measureSeconds(getAudioPath(id));
  }
  writeFileSync(path.join(__dirname, 'durations.json'), `${JSON.stringify(durations, null, 2)}\n`);
}

generateAudio(process.argv.slice(2));

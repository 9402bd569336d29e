// Usage: npm run scenes
import { mkdirSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';
import { NOISE_TYPES } from '../../src/domain/schemas/sound';
import { sceneColors } from '../../src/theme/artwork';
import { exitWithError } from '../exitWithError';
import { createWaveSvg } from './createWaveSvg';
import { COMPOSITIONS } from './waveGeometry';

const SOURCE_DIRECTORY = 'scripts/scenes/sources';
const OUTPUT_DIRECTORY = 'src/assets/scenes';
const SVG_DENSITY_DPI = 72;

/** Regions of the 400 × 860 canvas. Each is its own file, so a list never decodes a full-screen image. */
const CROPS = [
  { name: 'fullScreen', left: 0, top: 0, width: 400, height: 860, scale: 3 },
  { name: 'banner', left: 0, top: 60, width: 400, height: 400, scale: 3 },
  { name: 'square', left: 65, top: 125, width: 270, height: 270, scale: 1.6 },
] as const;

function writeImage(image: Sharp, outputPath: string) {
  return image
    .removeAlpha()
    .webp({ quality: 86, smartSubsample: true })
    .toFile(outputPath);
}

async function generateScenes() {
  for (const { name, left, top, width, height, scale } of CROPS) {
    const cropDirectory = `${OUTPUT_DIRECTORY}/${name}`;
    const size = { width: width * scale, height: height * scale };
    mkdirSync(cropDirectory, { recursive: true });
    for (const sceneName of Object.keys(sceneColors)) {
      const image = sharp(`${SOURCE_DIRECTORY}/${sceneName}.svg`, {
        density: SVG_DENSITY_DPI * scale,
      }).extract({ ...size, left: left * scale, top: top * scale });
      await writeImage(image, `${cropDirectory}/${sceneName}.webp`);
    }
    for (const noiseType of NOISE_TYPES) {
      const svg = createWaveSvg(noiseType, COMPOSITIONS[name]);
      const image = sharp(Buffer.from(svg)).resize(size);
      await writeImage(image, `${cropDirectory}/${noiseType}.webp`);
    }
  }
}

generateScenes().catch(exitWithError);

// Usage: npm run scenes
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { sceneColors } from '../../src/theme/artwork';
import { exitWithError } from '../exitWithError';

const SOURCE_DIRECTORY = 'scripts/scenes/sources';
const OUTPUT_DIRECTORY = 'src/assets/scenes';
const SVG_DENSITY_DPI = 72;

/** Regions of the 400 × 860 canvas. Each is its own file, so a list never decodes a full-screen image. */
const CROPS = {
  fullScreen: { left: 0, top: 0, width: 400, height: 860, scale: 3 },
  banner: { left: 0, top: 60, width: 400, height: 400, scale: 3 },
  square: { left: 65, top: 125, width: 270, height: 270, scale: 1.6 },
};

async function generateScenes() {
  for (const [cropName, { left, top, width, height, scale }] of Object.entries(
    CROPS,
  )) {
    mkdirSync(`${OUTPUT_DIRECTORY}/${cropName}`, { recursive: true });
    for (const sceneName of Object.keys(sceneColors)) {
      await sharp(`${SOURCE_DIRECTORY}/${sceneName}.svg`, {
        density: SVG_DENSITY_DPI * scale,
      })
        .extract({
          left: left * scale,
          top: top * scale,
          width: width * scale,
          height: height * scale,
        })
        .removeAlpha()
        .webp({ quality: 86, smartSubsample: true })
        .toFile(`${OUTPUT_DIRECTORY}/${cropName}/${sceneName}.webp`);
    }
  }
}

generateScenes().catch(exitWithError);

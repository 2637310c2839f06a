import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { InferenceSession } from 'onnxruntime-node';
import { parse } from 'yaml';
import { DETECTOR, RECOGNISER } from '../../models/catalogue';
import type { Engine } from '../engine';
import { type DetectorSettings, detectLines } from './detect';
import { recognise } from './recognise';

export async function openPpocr(modelsDir: string): Promise<Engine> {
  const open = (model: string) =>
    InferenceSession.create(join(modelsDir, model, 'inference.onnx'), { intraOpNumThreads: 1, logSeverityLevel: 3 });
  const describe = async (model: string) => parse(await readFile(join(modelsDir, model, 'inference.yml'), 'utf8'));
  const [detector, recogniser] = [await open(DETECTOR.name), await open(RECOGNISER.name)];
  const { PreProcess, PostProcess } = await describe(DETECTOR.name);
  const { mean, std } = PreProcess.transform_ops.find((step: object) => 'NormalizeImage' in step).NormalizeImage;
  const settings: DetectorSettings = {
    mean,
    std,
    threshold: PostProcess.thresh,
    boxThreshold: PostProcess.box_thresh,
    unclipRatio: PostProcess.unclip_ratio,
  };
  const alphabet = ['', ...(await describe(RECOGNISER.name)).PostProcess.character_dict.map(String), ' '];
  return {
    findLines: (page, share) => detectLines(detector, settings, page, share),
    readStrip: (strip) => recognise(recogniser, alphabet, strip, Number(process.env.X_SQ ?? 0.8)),
    glance: (strip) => recognise(recogniser, alphabet, strip, 0.7),
    async close() {
      await Promise.all([detector.release(), recogniser.release()]);
    },
  };
}

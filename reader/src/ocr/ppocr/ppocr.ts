import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FAILSAFE_SCHEMA, load, type Schema } from 'js-yaml';
import { InferenceSession } from 'onnxruntime-node';
import { DETECTOR, type Model, RECOGNISER } from '../../models/catalogue';
import type { Engine } from '../engine';
import { allowLowLines, shortlistClasses, weighClasses } from './adapt-recogniser';
import { priorsOf } from './alphabet';
import { type DetectorSettings, detectLines } from './detect';
import { takeGrey } from './grey-input';
import { editedModel, type Graph } from './onnx';
import { quantiseBlocks } from './quantise';
import { type Recognise, recognise } from './recognise';
import { QUICK, readTwice } from './second-look';

/** What is read of the two models' inference.yml. */
interface Description {
  PreProcess: { transform_ops: { NormalizeImage?: { mean: number[]; std: number[] } }[] };
  PostProcess: { thresh: number; box_thresh: number; unclip_ratio: number; character_dict: string[] };
}

/** Left to itself, onnxruntime takes every core of the machine, and its threads spin while they wait. */
const optionsFor = (threads: number): InferenceSession.SessionOptions => ({
  intraOpNumThreads: threads,
  logSeverityLevel: 3,
  // Hardly two inputs have the same size, so a plan for each would seldom be used again.
  enableMemPattern: false,
  extra: { session: { intra_op: { allow_spinning: '0' } } },
});

function detectorSettings({ PreProcess, PostProcess }: Description): DetectorSettings {
  const { mean, std } = PreProcess.transform_ops.find((step) => step.NormalizeImage)!.NormalizeImage!;
  return {
    mean,
    std,
    threshold: PostProcess.thresh,
    boxThreshold: PostProcess.box_thresh,
    unclipRatio: PostProcess.unclip_ratio,
  };
}

/** PP-OCRv6, from checked files. Detection may use all `cores`, since it cannot be shared among processes as lines are. */
export async function openPpocr(modelsDir: string, cores: number): Promise<Engine> {
  const fileOf = (model: Model, ending: string) => readFile(join(modelsDir, model.name, `inference.${ending}`));
  const describe = async (model: Model, schema?: Schema) =>
    load(String(await fileOf(model, 'yml')), { schema }) as Description;
  const settings = detectorSettings(await describe(DETECTOR));
  // Class 0 is CTC's blank, and the last is a space.
  const classes = ['', ...(await describe(RECOGNISER, FAILSAFE_SCHEMA)).PostProcess.character_dict, ' '];
  const priors = priorsOf(classes);
  const alphabet = classes.filter((_, index) => priors[index]! > 0);
  const open = async (model: Model, threads: number, ...edits: ((graph: Graph) => void)[]) =>
    InferenceSession.create(editedModel(await fileOf(model, 'onnx'), ...edits), optionsFor(threads));
  const gains = settings.std.map((std) => 1 / std);
  const detector = await open(DETECTOR, cores, quantiseBlocks, (graph) => takeGrey(graph, gains));
  const recogniser = await open(RECOGNISER, 1, takeGrey, allowLowLines, quantiseBlocks, (graph) => {
    weighClasses(graph, priors);
    shortlistClasses(graph, alphabet.length - 1);
  });
  const look: Recognise = (strip, how) => recognise(recogniser, alphabet, strip, how);
  return {
    findLines: (page, share) => detectLines(detector, settings, page, share),
    readStrip: (strip, vertical) => readTwice(look, strip, vertical),
    glance: async (strip) => (await look(strip, { ...QUICK, squeeze: 0.65 })).marks,
    async close() {
      await Promise.all([detector.release(), recogniser.release()]);
    },
  };
}

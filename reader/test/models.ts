import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { RECOGNISER } from '../src/models/catalogue';

export const MODELS_DIR = process.env.OTAYORI_MODELS ?? '';

/** For `skipIf`. In CI nothing is skipped, so there a missing model fails the tests that need it. */
export const LACKS_MODEL = !process.env.CI && !existsSync(join(MODELS_DIR, RECOGNISER.name, 'inference.onnx'));

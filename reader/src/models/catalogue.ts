/** A model in its makers' repository, `PaddlePaddle/<name>`, pinned to one revision. */
export interface Model {
  name: string;
  revision: string;
  files: ModelFile[];
}

export interface ModelFile {
  name: string;
  bytes: number;
  sha256: string;
}

export const DETECTOR: Model = {
  name: 'PP-OCRv6_small_det_onnx',
  revision: '28fe5895c24fd108c19eb3e8479f4ab385fbfc62',
  files: [
    { name: 'inference.yml', bytes: 885, sha256: '193f435274bf9f0b5f71a929bbfbcf148282df7e633b34e7c373e8f44741b516' },
    {
      name: 'inference.onnx',
      bytes: 9_880_512,
      sha256: 'd73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e',
    },
  ],
};

export const RECOGNISER: Model = {
  name: 'PP-OCRv6_small_rec_onnx',
  revision: 'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
  files: [
    {
      name: 'inference.yml',
      bytes: 150_579,
      sha256: 'ab078671bb49f06228eadccd34f1bb501e157f7a047095ffb943ba81512c77d1',
    },
    {
      name: 'inference.onnx',
      bytes: 21_159_378,
      sha256: '5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634',
    },
  ],
};

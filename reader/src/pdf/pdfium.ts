import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

const FONT_FILES = {
  regular: '@expo-google-fonts/biz-udgothic/400Regular/BIZUDGothic_400Regular.ttf',
  bold: '@expo-google-fonts/biz-udgothic/700Bold/BIZUDGothic_700Bold.ttf',
};
export type Weight = keyof typeof FONT_FILES;

/** Shift-JIS, Hangul, GB2312 and Big5. Latin text falls back on the fonts that PDFium has built in. */
const CJK_CHARSETS = [128, 129, 134, 136];
const SHIFT_JIS = 128;
const OFTEN_CALLED = /^FPDF(Text|TextObj|PageObj|Path|PathSegment)_(Get|Is|Has|Count)/;

export interface Pdfium {
  api: WrappedPdfiumModule;
  /** 64 bytes for a call's out-parameters, valid until the next such call. */
  out: number;
  /** Views of PDFium's memory. They are replaced when it grows, so never keep one across a call. */
  heap: { HEAPU8: Uint8Array; HEAP32: Int32Array; HEAPF32: Float32Array; HEAPF64: Float64Array };
}

const readPackaged = (name: string): Buffer => readFileSync(createRequire(import.meta.url).resolve(name));

export const bundledFont = (weight: Weight): Uint8Array => readPackaged(FONT_FILES[weight]);

/** Starts an instance of PDFium. Keep it for the life of the process. */
export async function loadPdfium(): Promise<Pdfium> {
  const api = await init({ wasmBinary: new Uint8Array(readPackaged('@embedpdf/pdfium/pdfium.wasm')).buffer });
  api.PDFiumExt_Init();
  // The package's wrappers cost several times what these do, which take only numbers and are called for every character.
  const direct = Object.entries(api.pdfium.wasmExports).filter(([name]) => OFTEN_CALLED.test(name));
  Object.assign(api, Object.fromEntries(direct));
  const pdfium = { api, out: api.pdfium.wasmExports.malloc(64), heap: api.pdfium as unknown as Pdfium['heap'] };
  offerBundledFont(pdfium);
  return pdfium;
}

/** Lends PDFium a copy of the bytes for the length of a call. */
export function withBytes<T>({ api, heap }: Pdfium, bytes: Uint8Array, use: (pointer: number) => T): T {
  const pointer = api.pdfium.wasmExports.malloc(bytes.length);
  try {
    heap.HEAPU8.set(bytes, pointer);
    return use(pointer);
  } finally {
    api.pdfium.wasmExports.free(pointer);
  }
}

export const floatOut = ({ heap, out }: Pdfium, index: number): number => heap.HEAPF32[(out >> 2) + index] ?? 0;
export const doubleOut = ({ heap, out }: Pdfium, index: number): number => heap.HEAPF64[(out >> 3) + index] ?? 0;
export const intOut = ({ heap, out }: Pdfium, index: number): number => heap.HEAP32[(out >> 2) + index] ?? 0;

/** Without a system font, Japanese in a font that is not embedded renders blank and gets wrong boxes. */
function offerBundledFont({ api, heap }: Pdfium): void {
  const { addFunction, wasmExports } = api.pdfium;
  const font = bundledFont('regular');
  const mapFont = (_self: number, _weight: number, _italic: number, charset: number): number =>
    CJK_CHARSETS.includes(charset) ? 1 : 0;
  const getFontData = (_self: number, _font: number, table: number, buffer: number, size: number): number => {
    if (table !== 0) return 0;
    if (buffer !== 0 && size >= font.length) heap.HEAPU8.set(font, buffer);
    return font.length;
  };
  // FPDF_SYSFONTINFO: version, Release, EnumFonts, MapFont, GetFont, GetFontData, GetFaceName, GetFontCharset, DeleteFont.
  const fields = [
    1,
    0,
    0,
    addFunction(mapFont, 'iiiiiiii'),
    0,
    addFunction(getFontData, 'iiiiii'),
    0,
    addFunction(() => SHIFT_JIS, 'iii'),
    0,
  ];
  const info = wasmExports.malloc(fields.length * 4);
  heap.HEAP32.set(fields, info >> 2);
  api.FPDF_SetSystemFontInfo(info);
}

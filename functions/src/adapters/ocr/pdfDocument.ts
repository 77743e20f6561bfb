import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import { AppError } from '../../../../core/api/errors';
import { LIMITS } from '../../../../core/limits';
import type { GreyImage } from './greyImage';

/** One character of a text layer, in points from the page's bottom left. */
export interface Glyph {
  character: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** The direction of reading, in radians clockwise. */
  angle: number;
}

export interface PdfPage {
  glyphs(): Glyph[];
  render(): GreyImage;
}

/** A4 at about 200 dots per inch. */
const RENDERED_PIXELS = 4_000_000;
const MOST_GLYPHS = 30_000;
const GREY_BITMAP = 1;
const WHITE = 0xffffffff;

function glyphsOf(library: WrappedPdfiumModule, page: number): Glyph[] {
  const { wasmExports, getValue } = library.pdfium;
  const text = library.FPDFText_LoadPage(page);
  const rectangle = wasmExports.malloc(16);
  const side = (index: number) => getValue(rectangle + 4 * index, 'float');
  const glyphs = Array.from(
    { length: Math.min(MOST_GLYPHS, library.FPDFText_CountChars(text)) },
    (_, index) => {
      library.FPDFText_GetLooseCharBox(text, index, rectangle);
      const character = String.fromCodePoint(library.FPDFText_GetUnicode(text, index));
      const angle = library.FPDFText_GetCharAngle(text, index);
      return { character, left: side(0), top: side(1), right: side(2), bottom: side(3), angle };
    },
  );
  wasmExports.free(rectangle);
  library.FPDFText_ClosePage(text);
  return glyphs;
}

function render(library: WrappedPdfiumModule, page: number): GreyImage {
  const shape = library.FPDF_GetPageWidthF(page) / library.FPDF_GetPageHeightF(page);
  // With a width that is a multiple of 4, PDFium adds no padding to the rows.
  const width = Math.ceil(Math.sqrt(RENDERED_PIXELS * shape) / 4) * 4;
  const height = Math.ceil(RENDERED_PIXELS / width);
  const bitmap = library.FPDFBitmap_CreateEx(width, height, GREY_BITMAP, 0, 0);
  library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
  library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, 0);
  const start = library.FPDFBitmap_GetBuffer(bitmap);
  const pixels = library.pdfium.HEAPU8.slice(start, start + width * height);
  library.FPDFBitmap_Destroy(bitmap);
  return { pixels, width, height };
}

let loaded: Promise<WrappedPdfiumModule> | undefined;

async function loadPdfium(): Promise<WrappedPdfiumModule> {
  const library = await init({});
  library.PDFiumExt_Init();
  return library;
}

/** Hands each page in turn to `read`, and frees the document afterwards. */
export async function mapPdfPages<Result>(
  bytes: Uint8Array,
  read: (page: PdfPage) => Promise<Result>,
): Promise<Result[]> {
  const library = await (loaded ??= loadPdfium());
  const file = library.pdfium.wasmExports.malloc(bytes.length);
  library.pdfium.HEAPU8.set(bytes, file);
  const document = library.FPDF_LoadMemDocument(file, bytes.length, '');
  try {
    if (!document) throw new AppError('unreadableFile');
    const count = library.FPDF_GetPageCount(document);
    if (count > LIMITS.filePages) throw new AppError('tooManyPages');

    const results: Result[] = [];
    for (let index = 0; index < count; index++) {
      const page = library.FPDF_LoadPage(document, index);
      if (!page) throw new AppError('unreadableFile');
      const reading = read({ glyphs: () => glyphsOf(library, page), render: () => render(library, page) });
      results.push(await reading.finally(() => library.FPDF_ClosePage(page)));
    }
    return results;
  } finally {
    library.FPDF_CloseDocument(document);
    library.pdfium.wasmExports.free(file);
  }
}

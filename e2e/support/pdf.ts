import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page, test } from '@playwright/test';

const EXPORT_TIMEOUT_MS = 100_000;

interface PdfPage {
  widthPoints: number;
  heightPoints: number;
  /** With single spaces in place of line breaks. */
  text: string;
  imageCount: number;
}

export interface ExportedPdf {
  fileName: string;
  filePath: string;
  byteCount: number;
  pages: PdfPage[];
  /** The text of all pages. */
  text: string;
}

function runPoppler(command: string, ...parameters: string[]) {
  return execFileSync(command, parameters, { encoding: 'utf8' });
}

function readPages(filePath: string): PdfPage[] {
  const sizes = [...runPoppler('pdfinfo', '-l', '9999', filePath).matchAll(/size:\s+([\d.]+) x ([\d.]+) pts/g)];
  const texts = runPoppler('pdftotext', '-raw', filePath, '-').split('\f');
  const imagePageNumbers = [...runPoppler('pdfimages', '-list', filePath).matchAll(/^\s*(\d+)\s+\d+ image/gm)].map(
    (match) => Number(match[1]),
  );
  return sizes.map(([, width, height], index) => ({
    widthPoints: Math.round(Number(width)),
    heightPoints: Math.round(Number(height)),
    text: texts[index].replace(/\s+/g, ' ').trim(),
    imageCount: imagePageNumbers.filter((pageNumber) => pageNumber === index + 1).length,
  }));
}

/** Runs `startExport` and reads the PDF that reaches the share sheet, which in the preview is a download. */
export async function capturePdf(page: Page, startExport: () => Promise<unknown>): Promise<ExportedPdf> {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS }), startExport()]);
  const fileName = download.suggestedFilename();
  const filePath = test.info().outputPath(fileName);
  await download.saveAs(filePath);
  const pages = readPages(filePath);
  return {
    fileName,
    filePath,
    byteCount: statSync(filePath).size,
    pages,
    text: pages.map(({ text }) => text).join(' '),
  };
}

/** Asserts that every page is A4 and has its number and each of `headerTexts`. */
export function expectA4Pages({ pages }: ExportedPdf, headerTexts: string[] = []) {
  pages.forEach(({ widthPoints, heightPoints, text }, index) => {
    expect([widthPoints, heightPoints]).toEqual([595, 842]);
    [...headerTexts, `Seite ${index + 1} von ${pages.length}`].forEach((expected) => expect(text).toContain(expected));
  });
}

/** Writes the embedded images as PNG files, and returns their paths in the order of the document. */
export function extractImages({ filePath }: ExportedPdf) {
  const directory = path.dirname(filePath);
  runPoppler('pdfimages', '-png', filePath, path.join(directory, 'extracted'));
  return readdirSync(directory)
    .filter((name) => name.startsWith('extracted'))
    .sort()
    .map((name) => path.join(directory, name));
}

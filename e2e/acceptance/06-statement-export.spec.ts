import sharp from 'sharp';

import { expect, pressButton, test } from '../support/app';
import { FILE_REF, openOperationLog, presentStatement, signStatement } from '../support/documents';
import { capturePdf, expectA4Pages, extractImages } from '../support/pdf';

const TEXT = 'Er kam aus Łódź, Yılmaz aus Şişli, sie aus Brașov oder Київ, <b> & 5 < 7.';

test('a signed statement exports as a PDF with its text and both signatures', async ({ page }) => {
  await openOperationLog(page);
  await presentStatement(page, 'Kowalczyk', TEXT);
  await signStatement(page);

  const pdf = await capturePdf(page, () => pressButton(page, 'PDF erstellen'));

  expect(pdf.fileName).toBe('Zeugenvernehmung-Kowalczyk-023-1K-0412.pdf');
  expectA4Pages(pdf, [`Az. ${FILE_REF}`]);
  expect(pdf.text).toContain(TEXT);
  expect(pdf.text).toContain('Selbst gelesen, genehmigt und unterschrieben');
  const signatures = await Promise.all(extractImages(pdf).map((path) => sharp(path).stats()));
  const [witness, officer] = signatures.map(({ channels }) => channels[0]);
  const inkOnPaper = { channels: expect.arrayContaining([expect.objectContaining({ min: 0, max: 255 })]) };
  expect(signatures).toMatchObject([inkOnPaper, inkOnPaper]);
  expect(witness.mean).not.toBe(officer.mean);
});

import { expect, fillField, findText, openRoute, pressButton, test } from '../support/app';
import { choosePhotos, createPhotos, FILE_REF, openOperationLog } from '../support/documents';
import { capturePdf, expectA4Pages } from '../support/pdf';

const PROFILE_FIELDS = {
  Amtsbezeichnung: 'POK',
  Name: 'Jan Petersen',
  Dienstnummer: 'PP054321',
  Dienststelle: 'Polizeikommissariat 27',
  Telefon: '040 66969-270',
  'E-Mail': 'jan.petersen@polizei.example',
};
const CAPTIONS = ['Eingangstür', 'Schaufenster', 'Fluchtweg'];

test('a folder of three photos exports with the file reference and service details in its header', async ({ page }) => {
  await openOperationLog(page, { hasProfile: false });
  await openRoute(page, '/settings/profile');
  for (const [label, value] of Object.entries(PROFILE_FIELDS)) await fillField(page, label, value);
  await pressButton(page, 'Speichern');
  await pressButton(page, 'Neue Lichtbildmappe');
  await choosePhotos(page, await createPhotos(3));
  await expect(findText(page, '3 Lichtbilder')).toBeVisible();
  for (const [index, caption] of CAPTIONS.entries())
    await fillField(page, `Bildbeschreibung zu Lichtbild ${index + 1}`, caption);

  const pdf = await capturePdf(page, () => pressButton(page, 'PDF erstellen'));

  expectA4Pages(pdf, [`Az. ${FILE_REF}`, ...Object.values(PROFILE_FIELDS)]);
  expect(pdf.pages.map(({ imageCount }) => imageCount)).toEqual([0, 2, 1]);
  expect(pdf.pages[1].text).toContain('Lichtbild 1 Eingangstür Lichtbild 2 Schaufenster');
  expect(pdf.pages[2].text).toContain('Lichtbild 3 Fluchtweg');
});

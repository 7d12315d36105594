import { buildRadioMessage, findPreviousRadioMessage, findRemovedPhrases } from '../radio-message';

it('puts the weapon first and the escape last, whatever the order of entry', () => {
  const attributes = {
    escapeDirection: ['Norden'],
    clothing: ['schwarze Jacke', 'blaue Jeans'],
    age: ['18–25 Jahre'],
    escapeMode: ['zu Fuß'],
    sex: ['männlich'],
    weapon: ['Messer'],
  };

  expect(buildRadioMessage('suspect', { text: 'Narbe am Kinn', attributes })).toBe(
    'Achtung, bewaffnet: Messer. Männlich, 18–25 Jahre. Bekleidung: schwarze Jacke, blaue Jeans. Narbe am Kinn. Flucht zu Fuß Richtung Norden.',
  );
});

it('describes a getaway vehicle', () => {
  const attributes = { licencePlate: [' HH-AB 12 '], color: ['dunkel'], make: ['VW'], vehicleType: ['Kombi'] };

  expect(buildRadioMessage('vehicle', { text: '', attributes })).toBe('Kombi, VW, dunkel. Kennzeichen HH-AB 12.');
});

it('keeps free text literal', () => {
  const text = 'ca. 25, <b> & {{values}} $t(common.loading)';

  expect(buildRadioMessage('suspect', { text, attributes: {} })).toBe(text);
});

it('keeps a typed licence plate literal', () => {
  const attributes = { licencePlate: ['{{values}} $t(common.loading)'] };

  expect(buildRadioMessage('vehicle', { text: '', attributes })).toBe('Kennzeichen {{values}} $t(common.loading).');
});

it('joins the lines of free text into one paragraph', () => {
  expect(buildRadioMessage('suspect', { text: 'Bart\n\nBrille', attributes: {} })).toBe('Bart; Brille');
});

it('compares with the last version whose wording differs', () => {
  const versions = ['schwarze Jacke', 'rote Jacke', 'rote Jacke'].map((text) => ({ text, attributes: {} }));

  expect(findPreviousRadioMessage({ kind: 'suspect', number: 1, versions })).toBe('schwarze Jacke');
});

it('lists the phrases that no longer apply', () => {
  expect(
    findRemovedPhrases('Schlank. Bekleidung: schwarze Jacke.', 'Männlich, schlank. Bekleidung: rote Jacke.'),
  ).toEqual(['schwarze Jacke']);
});

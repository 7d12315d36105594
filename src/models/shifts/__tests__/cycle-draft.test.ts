import { createCycleDraft, enterCycleDay, removeCycleDay } from '../cycle-draft';
import { MAX_CYCLE_DAYS } from '../pattern';

it('appends one day for each entry', () => {
  expect(['early', null, 'night'].reduce(enterCycleDay, createCycleDraft([])).cycle).toEqual([
    ['early'],
    [],
    ['night'],
  ]);
});

it('replaces the day at the cursor', () => {
  expect(enterCycleDay(createCycleDraft([['early'], []], 0), 'late').cycle).toEqual([['late'], []]);
});

it('adds a second shift to the day before the cursor', () => {
  const draft = { ...createCycleDraft([['early']]), isAddingSecondShift: true };

  expect(enterCycleDay(draft, 'night')).toEqual(createCycleDraft([['early', 'night']]));
});

it('stops at 16 weeks', () => {
  expect(Array(200).fill('early').reduce(enterCycleDay, createCycleDraft([])).cycle).toHaveLength(MAX_CYCLE_DAYS);
});

it.each([
  [0, [['late']]],
  [2, [['early']]],
])('removes a day with the cursor at index %i', (cursorIndex, expectedCycle) => {
  expect(removeCycleDay(createCycleDraft([['early'], ['late']], cursorIndex)).cycle).toEqual(expectedCycle);
});

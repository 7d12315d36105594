import { type CycleDay, MAX_CYCLE_DAYS, MAX_SHIFTS_PER_CYCLE_DAY } from './pattern';

/** The state of the pattern editor. */
export interface CycleDraft {
  cycle: CycleDay[];
  /** The day that the next entry sets; `cycle.length` appends one. */
  cursorIndex: number;
  /** The next entry joins the day before the cursor as its second shift. */
  isAddingSecondShift: boolean;
}

export function createCycleDraft(cycle: CycleDay[], cursorIndex = cycle.length): CycleDraft {
  return { cycle, cursorIndex, isAddingSecondShift: false };
}

export function canAddSecondShift({ cycle, cursorIndex }: CycleDraft): boolean {
  const shiftCount = cycle[cursorIndex - 1]?.length ?? 0;
  return shiftCount > 0 && shiftCount < MAX_SHIFTS_PER_CYCLE_DAY;
}

export function getTargetIndex({ cursorIndex, isAddingSecondShift }: CycleDraft): number {
  return isAddingSecondShift ? cursorIndex - 1 : cursorIndex;
}

/** Enters a shift type, or a day off for a null `typeId`, and moves the cursor on. */
export function enterCycleDay(draft: CycleDraft, typeId: string | null): CycleDraft {
  const index = getTargetIndex(draft);
  if (index >= MAX_CYCLE_DAYS) {
    return draft;
  }
  const keptTypeIds = draft.isAddingSecondShift ? draft.cycle[index] : [];
  const cycle = [...draft.cycle];
  cycle[index] = typeId === null || keptTypeIds.includes(typeId) ? keptTypeIds : [...keptTypeIds, typeId];
  return createCycleDraft(cycle, index + 1);
}

/** Removes the day at the cursor, or the last day when the cursor is behind it. */
export function removeCycleDay({ cycle, cursorIndex }: CycleDraft): CycleDraft {
  const removedIndex = Math.max(0, Math.min(cursorIndex, cycle.length - 1));
  return createCycleDraft(
    cycle.filter((_, index) => index !== removedIndex),
    removedIndex,
  );
}

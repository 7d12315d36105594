import { diffWords } from 'diff';

export interface TextChange {
  kind: 'unchanged' | 'added' | 'removed';
  text: string;
}

/** Bounds the quadratic work for two long texts that have little in common. */
const MAX_CHANGED_WORD_COUNT = 200;

/** Compares word by word. Beyond 200 changed words, the whole text counts as replaced. */
export function diffText(previous: string, current: string): TextChange[] {
  const changes = diffWords(previous, current, { maxEditLength: MAX_CHANGED_WORD_COUNT });
  if (changes === undefined) {
    return [
      { kind: 'removed', text: previous },
      { kind: 'added', text: current },
    ];
  }
  return changes.map(({ added, removed, value }) => ({
    kind: added ? 'added' : removed ? 'removed' : 'unchanged',
    text: value,
  }));
}

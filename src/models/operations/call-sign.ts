import { normalizeText } from '@/lib/text/normalize-text';

const MAX_RECENT_CALL_SIGN_COUNT = 24;

/** Tidies spacing and the initial letter: " peter14 / 1" becomes "Peter 14/1". */
export function formatCallSign(text: string): string {
  const spaced = text
    .normalize('NFC')
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?([/-]) ?/g, '$1')
    .replace(/^(\p{L}{2,})(\d)/u, '$1 $2');
  return spaced.charAt(0).toUpperCase() + spaced.slice(1);
}

/** Ignores case and the kind of separator, but not its position: "1/41" differs from "14/1". */
function getCallSignKey(callSign: string): string {
  return (normalizeText(callSign).match(/\p{L}+|\d+/gu) ?? []).join(' ');
}

export function isValidCallSign(callSign: string): boolean {
  return getCallSignKey(callSign) !== '';
}

export function isSameCallSign(first: string, second: string): boolean {
  return getCallSignKey(first) === getCallSignKey(second);
}

/** Returns the most frequent name before the numbers; among equally frequent ones, the most recent. */
export function findUsualPrefix(recentCallSigns: readonly string[]): string | null {
  const prefixes = recentCallSigns.flatMap((callSign) => /^(\D+) \d/.exec(callSign)?.[1] ?? []);
  const countUses = (prefix: string) => prefixes.filter((candidate) => candidate === prefix).length;
  return prefixes.reduce<string | null>(
    (usual, prefix) => (usual === null || countUses(prefix) > countUses(usual) ? prefix : usual),
    null,
  );
}

/** Puts `prefix` before a call sign that starts with a digit: "23/2" becomes "Peter 23/2". */
export function completeCallSign(text: string, prefix: string | null): string {
  const callSign = formatCallSign(text);
  return prefix !== null && /^\d/.test(callSign) ? `${prefix} ${callSign}` : callSign;
}

export function filterCallSigns(callSigns: readonly string[], text: string): string[] {
  return callSigns.filter((callSign) => getCallSignKey(callSign).includes(getCallSignKey(text)));
}

export function addRecentCallSign(recentCallSigns: readonly string[], callSign: string): string[] {
  const others = recentCallSigns.filter((recent) => !isSameCallSign(recent, callSign));
  return [callSign, ...others].slice(0, MAX_RECENT_CALL_SIGN_COUNT);
}

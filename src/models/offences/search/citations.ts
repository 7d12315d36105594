/** A provision as typed in a query. Only the section is required. */
export interface Citation {
  section: string;
  subsection?: string;
  /** In lower case. */
  law?: string;
}

const LAW = '(stvo|stvzo|stvg|fev|fzv|ekfv|stgb|owig|bkatv|ggvseb|pflvg)';
const SECTION = String.raw`(\d{1,3} ?[a-h]\b|\d{1,3})`;
const SUBSECTION = String.raw`(?: ?(?:abs\.? ?|absatz |\(| )(\d{1,2}[a-h]?|[ivx]{1,4}[a-h]?)\b\)?)?`;
const SECTION_SIGN = String.raw`(?:§+|\bparagra(?:ph|f)|\bpar\b\.?) ?`;
const CITATION_PATTERNS = [
  new RegExp(String.raw`\b${LAW} (?:${SECTION_SIGN})?${SECTION}${SUBSECTION}()`),
  new RegExp(String.raw`()${SECTION_SIGN}${SECTION}${SUBSECTION}(?: ${LAW})?`),
  new RegExp(String.raw`()\b${SECTION}${SUBSECTION} ${LAW}`),
];
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

/** Takes "§ 23 Abs. 1a StVO", "23 Ia StVO" or "StVO 23" out of a normalised query. */
export function parseCitation(text: string): { citation: Citation | null; text: string } {
  for (const pattern of CITATION_PATTERNS) {
    const match = text.match(pattern);
    if (match) {
      const [matchedText, leadingLaw, section, subsection, trailingLaw] = match;
      const citation = {
        section: section.replace(' ', ''),
        subsection: subsection?.replace(/^[ivx]+/, (numeral) => String(ROMAN_NUMERALS.indexOf(numeral) + 1)),
        law: leadingLaw || trailingLaw || undefined,
      };
      return { citation, text: text.replace(matchedText, ' ') };
    }
  }
  return { citation: null, text };
}

/** Returns a pattern that finds the citation in a legal basis such as "§ 31 Abs. 2, § 34 Abs. 1, 3, § 69a StVZO; …". */
export function createCitationPattern({ section, subsection, law }: Citation): RegExp {
  const subsectionPattern = subsection ? String.raw` Abs\. (?:\w+, )*${subsection}\b` : '';
  const lawPattern = law ? String.raw`[^;]*\b${law}\b` : '';
  return new RegExp(String.raw`§ ${section}\b${subsectionPattern}${lawPattern}`, 'i');
}

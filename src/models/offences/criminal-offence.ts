interface Provision {
  law: string;
  section: string;
}

/** A Straftat: it has no TBNR and no standard fine. */
export interface CriminalOffence {
  title: string;
  provisions: Provision[];
  note: string;
  /** Comma-separated. A query with all words of one phrase names the offence. */
  phrases: string;
  /** Comma-separated. A query with all words of one hint may describe the offence or a regulatory one. */
  hints?: string;
  /** Words that rule the offence out. */
  exceptions?: string;
  /** The blood alcohol levels, in per mille, from which driving is this offence without further evidence. */
  bloodAlcoholLimits?: { motorVehicle: number; bicycle: number };
}

export interface CriminalOffenceMatch {
  criminalOffence: CriminalOffence;
  /** False when a regulatory offence may be meant as well. */
  isCertain: boolean;
}

export function formatProvisions({ provisions }: CriminalOffence): string {
  return provisions.map(({ law, section }) => `§ ${section} ${law}`).join(', ');
}

const STEMS = `Ahorn Amsel Anker Apfel Bäcker Birken Blumen Brahms Brunnen Buchen Dahlien Dohlen Drossel Eichen Elster
  Erlen Eschen Falken Färber Fasanen Feld Fichten Finken Fischer Flieder Fontane Garten Gerber Ginster Goethe Hafer Händel
  Hasel Haydn Heide Heine Herder Holunder Hopfen Kant Kapitäns Kastanien Kiebitz Kirschen Klee Kleist Kloster Kranich
  Kutscher Lärchen Lessing Lilien Lotsen Malven Meisen Meyer Mohn Möwen Mozart Nelken Pappel Post Quellen Reiher Roggen
  Schäfer Schiller Schleusen Schul Schwalben Seiler Specht Speicher Storchen Tannen Töpfer Tulpen Ulmen Veilchen Weber
  Weiden Werft Wiesen Ziegel`.split(/\s+/);
const SUFFIXES = ['straße', 'weg', 'straße', 'stieg', 'kamp'];

/** Returns a distinct name for each `index` below three times the number of stems. */
export function getStreetName(index: number): string {
  // 37 shares no factor with the number of stems, so neighbouring streets do not get alphabetical names.
  const stem = STEMS[(index * 37) % STEMS.length];
  const round = Math.floor(index / STEMS.length);
  return stem + (round === 0 ? SUFFIXES[index % SUFFIXES.length] : ['twiete', 'allee'][round - 1]);
}

import removeAccents from 'remove-accents';
import type { City } from './location';

/** A name as plain lower-case words: "Port-au-Prince" and " port au  prince" are the same. */
export function plainWords(name: string): string {
  return removeAccents(name.normalize('NFKD').replace(/\p{M}/gu, ''))
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .replace(/['’‘`.]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Prepares a list once for searching at every keystroke. Names that start with the query come first. */
export function citySearcher<Entry extends City>(cities: readonly Entry[]): (typed: string) => Entry[] {
  const index = cities.map((city) => {
    const names = [city.name, ...(city.otherNames ?? [])].map(plainWords);
    return {
      city,
      names: names.map((name) => name.replaceAll(' ', '')),
      words: ` ${names.join(' ')} ${plainWords(city.country)}`,
    };
  });
  return (typed) => {
    const words = plainWords(typed).split(' ');
    const joined = words.join('');
    const leading: Entry[] = [];
    const others: Entry[] = [];
    for (const entry of index) {
      if (entry.names.some((name) => name.startsWith(joined))) leading.push(entry.city);
      else if (words.every((word) => entry.words.includes(` ${word}`))) others.push(entry.city);
    }
    return [...leading, ...others];
  };
}

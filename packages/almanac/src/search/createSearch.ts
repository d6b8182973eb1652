import type { AgendaOptions, Plans } from '../agenda/agendaItem';
import { compareText } from '../records/compareText';
import { foldText } from './foldText';
import { searchEntries, type SearchEntry, type SearchResult } from './searchEntries';
import { distinctWords, nearSpellings } from './spellings';

/** The plans that hold every word of the query, by date and time. An undated to-do counts as today's. */
export type Search = (query: string) => SearchResult[];

/** As in a day's list: all-day, then by the clock, then to-dos. */
function byTimeOfDay(one: SearchResult, other: SearchResult): number {
  return (
    Number(one.kind === 'todo') - Number(other.kind === 'todo') ||
    compareText(one.time ?? '', other.time ?? '')
  );
}

/** Dates and sorts the plans once, so that each keystroke only has to filter them. */
export function createSearch(plans: Partial<Plans>, options: AgendaOptions): Search {
  const entries = searchEntries(plans, options).sort(
    (one, other) =>
      compareText(one.result.day ?? options.today, other.result.day ?? options.today) ||
      byTimeOfDay(one.result, other.result),
  );
  let knownWords: string[] | undefined;

  // Results are not ranked, so near spellings would bury true matches. They are the last resort.
  function spellingsOf(word: string): string[] {
    if (entries.some(({ text }) => text.includes(word))) return [word];
    knownWords ??= distinctWords(entries.map(({ text }) => text).join(' '));
    return nearSpellings(word, knownWords);
  }

  function narrow(found: SearchEntry[], word: string): SearchEntry[] {
    if (found.length === 0) return found;
    const spellings = spellingsOf(word);
    return found.filter(({ text }) => spellings.some((spelling) => text.includes(spelling)));
  }

  return (query) => {
    const words = distinctWords(foldText(query));
    return words.length > 0 ? words.reduce(narrow, entries).map(({ result }) => result) : [];
  };
}

import { hasWordPrefixes, splitSearchWords } from '../text/searchWords';
import { SYMBOLS, type IncidentSymbol } from './symbolCatalog';

/** Lower is better: a whole name or alias, then words of a name, then words of any term. */
function getMatchRank(symbol: IncidentSymbol, queryWords: string[]): number | undefined {
  const names = [symbol.name, symbol.shortName].map(splitSearchWords);
  const terms = [...names, ...(symbol.aliases ?? []).map(splitSearchWords)];
  if (terms.some((words) => words.join('') === queryWords.join(''))) return 0;
  if (hasWordPrefixes(names.flat(), queryWords)) return 1;
  const allWords = [...terms.flat(), ...splitSearchWords(symbol.group)];
  return hasWordPrefixes(allWords, queryWords) ? 2 : undefined;
}

/** The symbols that match `query`, best match first. */
export function searchSymbols(query: string): IncidentSymbol[] {
  const queryWords = splitSearchWords(query);
  return SYMBOLS.flatMap((symbol) => {
    const rank = getMatchRank(symbol, queryWords);
    return rank === undefined ? [] : [{ symbol, rank }];
  })
    .sort((a, b) => a.rank - b.rank)
    .map(({ symbol }) => symbol);
}

import { LANGUAGE_RULES } from './languageRules.js';
import { PHRASES } from './phrases.js';

const findOffsets = (text, searchText) => {
  const offsets = [];
  for (let offset = text.indexOf(searchText); offset !== -1; offset = text.indexOf(searchText, offset + searchText.length)) {
    offsets.push(offset);
  }
  return offsets;
};

/**
 * Returns every phrase in normalized `text`, in spoken order, as `{ command, start, end, cancelWordEnd }`.
 * `cancelWordEnd` is the end offset of the cancel word that directly precedes a signal phrase, or null.
 */
export const findPhrases = (text, voiceLang) => {
  const { isWholePhrase, cancelWord, cancelPrefixes } = LANGUAGE_RULES[voiceLang];

  const cancelWordEndByObjectStart = new Map();
  for (const offset of findOffsets(text, cancelWord)) {
    for (const prefix of cancelPrefixes) {
      if (text.startsWith(prefix, offset)) cancelWordEndByObjectStart.set(offset + prefix.length, offset + cancelWord.length);
    }
  }

  const matches = [];
  for (const [command, phrase] of Object.entries(PHRASES[voiceLang])) {
    for (const start of findOffsets(text, phrase)) {
      const end = start + phrase.length;
      const cancelWordEnd = command === 'cancel' ? null : (cancelWordEndByObjectStart.get(start) ?? null);
      if (isWholePhrase(text, start, end)) matches.push({ command, start, end, cancelWordEnd });
    }
  }
  return matches.sort((first, second) => first.start - second.start);
};

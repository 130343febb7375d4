const isEnglishBoundary = (character) => character === undefined || character === ' ';

// ง is a final consonant unless a vowel or tone mark follows it. It turns ขวา (right) into ขวาง (obstruct).
const THAI_FINAL_NGO = /^าง(?![\u0e30-\u0e3a\u0e47-\u0e4d])/;

/**
 * Matching rules by `voiceLang`:
 * - `normalizeText(text)` removes spacing and punctuation differences from lowercase NFKC text.
 * - `isWholePhrase(text, start, end)` rejects a match that is part of a longer word.
 * - `cancelPrefixes` (normalized) turn the signal phrase that follows into the object of a cancel,
 *   unless the speaker pauses for more than `maxCancelPauseMs`. Each starts with `cancelWord`.
 */
export const LANGUAGE_RULES = {
  'en-US': {
    normalizeText: (text) => text.replace(/[^a-z0-9\u00df-\u1fff]+/g, ' '),
    isWholePhrase: (text, start, end) => isEnglishBoundary(text[start - 1]) && isEnglishBoundary(text[end]),
    cancelWord: 'cancel',
    cancelPrefixes: ['cancel ', 'cancel the ', 'cancel my ', 'cancel that '],
    // "cancel" is not a command by itself, so its object may follow later than in Thai.
    maxCancelPauseMs: 3000,
  },
  'th-TH': {
    normalizeText: (text) =>
      text
        .replace(/[^a-z0-9\u0e01-\u0e59]+/g, '')
        // A tone mark before its vowel, or a doubled mark, renders the same as the standard order. NFKC repairs neither.
        .replace(/([\u0e48-\u0e4b])([\u0e31\u0e34-\u0e37])/g, '$2$1')
        .replace(/([\u0e31\u0e34-\u0e3a\u0e47-\u0e4d])\1+/g, '$1'),
    isWholePhrase: (text, start, end) => text[end] !== 'ง' || !THAI_FINAL_NGO.test(text.slice(end - 1, end + 2)),
    cancelWord: 'ยกเลิก',
    cancelPrefixes: ['ยกเลิก', 'ยกเลิกการ', 'ยกเลิกไฟ', 'ยกเลิกสัญญาณ', 'ยกเลิกสัญญาณไฟ'],
    maxCancelPauseMs: 1000,
  },
};

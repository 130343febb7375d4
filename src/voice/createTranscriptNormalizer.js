import { LANGUAGE_RULES } from './languageRules.js';

const CHUNK_LENGTH = 512;

/**
 * Returns a function that normalizes successive transcripts. An iOS transcript can grow for a whole ride,
 * so the result is cached by chunk and only the chunks that changed are processed.
 */
export const createTranscriptNormalizer = (voiceLang) => {
  const { normalizeText } = LANGUAGE_RULES[voiceLang];
  let cachedChunks = [];

  return (transcript) => {
    const chunks = [];
    let text = '';
    let endsWithSpace = true;
    for (let offset = 0; offset < transcript.length; offset += CHUNK_LENGTH) {
      const source = transcript.slice(offset, offset + CHUNK_LENGTH);
      const cachedChunk = cachedChunks[chunks.length];
      const normalized = cachedChunk?.source === source ? cachedChunk.normalized : normalizeText(source.normalize('NFKC').toLowerCase());
      chunks.push({ source, normalized });
      text += endsWithSpace ? normalized.trimStart() : normalized;
      endsWithSpace = normalized.endsWith(' ');
    }
    cachedChunks = chunks;
    return text.trimEnd();
  };
};

const MIN_RESTART_PAUSE_MS = 1500;
// The first result of an utterance holds a word or two.
const MAX_FIRST_RESULT_LENGTH = 16;

const isUnderHalfLength = (text, previousText) => text.length < previousText.length / 2;

const isRevisionOfLongText = (text, previousText) =>
  Math.min(text.length, previousText.length) > MAX_FIRST_RESULT_LENGTH &&
  !isUnderHalfLength(text, previousText) &&
  (text.includes(previousText.slice(0, MAX_FIRST_RESULT_LENGTH)) || text.includes(previousText.slice(-MAX_FIRST_RESULT_LENGTH)));

// iOS 18 reports a final after each utterance. The next result either starts from empty text or continues the final.
const isNewAfterFinal = ({ text, isFinal }, previousText) => {
  if (isRevisionOfLongText(text, previousText)) return false;
  return text === previousText ? !isFinal : !text.startsWith(previousText);
};

// iOS 16 and 17 can start from empty text after a pause, with no final. A revision can also shorten the text, but not by much.
const isNewAfterInterim = ({ text, timeMs, isFinal, hasLastCommand }, previous) => {
  if (isFinal || text.length >= previous.text.length || timeMs - previous.changeTimeMs < MIN_RESTART_PAUSE_MS) return false;
  return isUnderHalfLength(text, previous.text) || (text.length <= MAX_FIRST_RESULT_LENGTH && !hasLastCommand);
};

/**
 * Decides whether an iOS `result` starts a new transcript or revises `previous`; no event marks the difference.
 * An ambiguous result counts as a revision, because a false restart would repeat old commands.
 * `result.hasLastCommand` is true if the text contains the phrase of the most recent match.
 */
export const isNewTranscript = (result, previous) =>
  previous.isFinal ? isNewAfterFinal(result, previous.text) : isNewAfterInterim(result, previous);

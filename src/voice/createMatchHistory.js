const isCancelObject = (match) => match.cancelWordEnd !== null;

const getMatchKey = (match) => (isCancelObject(match) ? `cancel ${match.command}` : match.command);

// A revision that adds a cancel word changes the meaning of a match. One that drops it must not start the signal.
const isSameOccurrence = (match, knownMatch) =>
  match.command === knownMatch.command &&
  match.start < knownMatch.end &&
  knownMatch.start < match.end &&
  (isCancelObject(knownMatch) || !isCancelObject(match));

/** Returns the trailing elements of `matches` that `baseline` does not account for. Counts are used because revisions shift offsets. */
const getSurplusMatches = (matches, baseline) => {
  const surplusByKey = {};
  const addToSurplus = (match, amount) => {
    const key = getMatchKey(match);
    surplusByKey[key] = (surplusByKey[key] ?? 0) + amount;
    return surplusByKey[key];
  };
  matches.forEach((match) => addToSurplus(match, 1));
  baseline.forEach((match) => addToSurplus(match, -1));

  let index = matches.length;
  while (index > 0 && addToSurplus(matches[index - 1], -1) >= 0) index -= 1;
  return matches.slice(index);
};

/** Tracks the phrase matches of one transcript through its revisions, so that each occurrence is reported once. */
export const createMatchHistory = () => {
  let currentMatches = [];
  // Matches that a revision removed. They stay known until another phrase supersedes them.
  let removedMatches = [];

  return {
    /** Stores the matches of the latest revision and returns those that follow every known match. */
    addRevision: (matches) => {
      const knownMatches = [...currentMatches, ...removedMatches];
      const candidates = getSurplusMatches(matches, currentMatches);
      const lastKnownIndex = candidates.findLastIndex((match) => knownMatches.some((known) => isSameOccurrence(match, known)));
      const newMatches = candidates.slice(lastKnownIndex + 1);

      if (newMatches.length > 0) {
        removedMatches = [];
      } else {
        removedMatches = removedMatches.filter((removed) => !candidates.some((match) => isSameOccurrence(match, removed)));
        if (matches.length < currentMatches.length) removedMatches.push(...getSurplusMatches(currentMatches, matches));
      }
      currentMatches = matches;
      return newMatches;
    },

    getLastCommand: () => (removedMatches.at(-1) ?? currentMatches.at(-1))?.command,
  };
};

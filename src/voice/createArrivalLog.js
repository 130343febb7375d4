/** Records when each offset of a growing transcript was first reached. The recognizer's interim results carry no word timing. */
export const createArrivalLog = () => {
  // Each entry covers the offsets from its `start` to the next entry's `start`.
  const entries = [];
  let recordedLength = 0;

  const findEntryIndex = (offset) => {
    let index = entries.length - 1;
    while (index > 0 && entries[index].start > offset) index -= 1;
    return index;
  };

  return {
    recordLength: (length, timeMs) => {
      while (entries.length > 0 && entries[entries.length - 1].start >= length) entries.pop();
      if (length > recordedLength) entries.push({ start: recordedLength, timeMs });
      recordedLength = length;
    },

    getArrivalTimeMs: (offset) => entries[findEntryIndex(offset)].timeMs,

    getLongestPauseMs: (firstOffset, lastOffset) => {
      let longestPauseMs = 0;
      for (let index = findEntryIndex(lastOffset); entries[index].start > firstOffset; index -= 1) {
        longestPauseMs = Math.max(longestPauseMs, entries[index].timeMs - entries[index - 1].timeMs);
      }
      return longestPauseMs;
    },
  };
};

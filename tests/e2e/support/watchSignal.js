// Runs in the page.
const recordSignalHistory = () => {
  const isLit = (side) => document.querySelector(`[data-testid="rear-display"] [data-testid="lit-chevron-${side}"]`) !== null;
  globalThis.signalHistory = [];

  new MutationObserver(() => {
    const litSides = ['left', 'right'].filter(isLit);
    const signal = litSides.length === 2 ? 'hazard' : (litSides[0] ?? 'none');
    if (signal !== (globalThis.signalHistory.at(-1) ?? 'none')) globalThis.signalHistory.push(signal);
  }).observe(document.body, { childList: true, subtree: true });
};

/** Records each signal that the Rear Display shows, however briefly: 'left', 'right', 'hazard', or 'none' when one ends. */
export const watchSignal = async (page) => {
  await page.evaluate(recordSignalHistory);

  return {
    getSignalHistory: () => page.evaluate(() => globalThis.signalHistory),
    /** Resolves with the history once it has `changeCount` entries. */
    waitForSignalChanges: async (changeCount) => {
      await page.waitForFunction((count) => globalThis.signalHistory.length >= count, changeCount);
      return page.evaluate(() => globalThis.signalHistory);
    },
  };
};

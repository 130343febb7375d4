/** Runs an optional device `operation`. Its exception or rejection resolves to undefined, so that it cannot block a ride or a signal. */
export const ignoreFailure = async (operation) => {
  try {
    return await operation();
  } catch {
    return undefined;
  }
};

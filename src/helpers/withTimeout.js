/** Settles as `promise` does, or rejects once `timeoutMs` has elapsed. */
export const withTimeout = (promise, timeoutMs) => {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`The promise did not settle within timeoutMs=${timeoutMs}.`)), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
};

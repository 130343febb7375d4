import { useCallback, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

const WINDOW_MS = 1000;
// A window this long contains a pause or a stall, and says nothing about the rate.
const MAX_WINDOW_MS = 2000;

/** Returns `[measurement, onSample]`. `measurement` is null at first, then `{ sampleRateHz, tiltDeg, hasBeenStable }` once a second. */
const useMotionMeasurement = () => {
  const [measurement, setMeasurement] = useState(null);
  const windowRef = useRef(null);

  const handleSample = useCallback((timeMs, { tiltDeg, isMountStable }) => {
    const elapsedMs = windowRef.current ? timeMs - windowRef.current.startMs : Infinity;
    if (elapsedMs < WINDOW_MS) {
      windowRef.current.sampleCount += 1;
      return;
    }
    if (elapsedMs < MAX_WINDOW_MS) {
      const sampleRateHz = Math.round((windowRef.current.sampleCount * 1000) / elapsedMs);
      setMeasurement((previous) => {
        const next = { sampleRateHz, tiltDeg: Math.round(tiltDeg), hasBeenStable: isMountStable || previous?.hasBeenStable === true };
        return shallowEqual(previous, next) ? previous : next;
      });
    }
    windowRef.current = { startMs: timeMs, sampleCount: 1 };
  }, []);

  return [measurement, handleSample];
};

export default useMotionMeasurement;

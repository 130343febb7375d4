import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { getMountCorrection } from '../helpers/displayRotation';
import { selectMotion } from '../store/motionSlice';
import { selectSettings } from '../store/settingsSlice';

// The system changes between portrait and landscape before the tracker has confirmed the new upEdge, so the old one is ignored meanwhile.
const LAYOUT_SETTLE_MS = 3000;

/** Returns `{ rotationDeg, noticeKey }` for a screen of the measured `size`. */
const useMountCorrection = (size) => {
  const { screen } = useDevice();
  const { orientation } = useSelector(selectSettings);
  const upEdge = useSelector((state) => selectMotion(state).upEdge);
  const isFlat = useSelector((state) => selectMotion(state).isFlat);
  const isLandscape = size.width > size.height;
  const [isInverted, setIsInverted] = useState(false);
  const [wasLandscape, setWasLandscape] = useState(isLandscape);
  const isSettled = isLandscape === wasLandscape;

  useEffect(() => screen.watchInvertedLayout(setIsInverted), [screen]);

  useEffect(() => {
    if (isSettled) return undefined;
    const timer = setTimeout(() => setWasLandscape(isLandscape), LAYOUT_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isLandscape, isSettled]);

  const portraitLayout = isInverted ? 'inverted-portrait' : 'portrait';
  return getMountCorrection({ layout: isLandscape ? 'landscape' : portraitLayout, orientation, upEdge: isSettled ? upEdge : null, isFlat });
};

export default useMountCorrection;

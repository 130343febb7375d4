import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../context/DeviceContext';
import { getMountCorrection } from '../helpers/displayRotation';
import { selectMotion } from '../store/motionSlice';
import { selectSettings } from '../store/settingsSlice';

// The system rotates its layout before the tracker has confirmed the new upEdge, so the old one is ignored for this long.
const LAYOUT_SETTLE_MS = 3000;

/** Returns `{ rotationDeg, noticeKey }` for a screen of the measured `size`. */
const useMountCorrection = (size) => {
  const { screen } = useDevice();
  const { orientation } = useSelector(selectSettings);
  const upEdge = useSelector((state) => selectMotion(state).upEdge);
  const isFlat = useSelector((state) => selectMotion(state).isFlat);
  const [isInverted, setIsInverted] = useState(false);

  const portraitLayout = isInverted ? 'inverted-portrait' : 'portrait';
  const layout = size.width > size.height ? 'landscape' : portraitLayout;
  const [settledLayout, setSettledLayout] = useState(layout);

  useEffect(() => screen.watchInvertedLayout(setIsInverted), [screen]);

  useEffect(() => {
    if (layout === settledLayout) return undefined;
    const timer = setTimeout(() => setSettledLayout(layout), LAYOUT_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [layout, settledLayout]);

  return getMountCorrection({ layout, orientation, upEdge: layout === settledLayout ? upEdge : null, isFlat });
};

export default useMountCorrection;

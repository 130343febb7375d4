import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/** Returns `[size, onLayout]` for a view that fills a screen. The window size serves until the first measurement. */
const useMeasuredSize = () => {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState(null);

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A screen that navigation has hidden measures zero.
    if (layout.width > 0) setMeasuredSize({ width: layout.width, height: layout.height });
  };

  return [measuredSize ?? windowSize, handleLayout];
};

export default useMeasuredSize;

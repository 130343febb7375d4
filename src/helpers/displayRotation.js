// The clockwise rotation that brings the top of the content to each device edge.
export const ROTATION_DEG_BY_EDGE = { top: 0, right: 90, bottom: 180, left: 270 };
const EDGES_CLOCKWISE = Object.keys(ROTATION_DEG_BY_EDGE);

export const isQuarterTurn = (rotationDeg) => rotationDeg % 180 !== 0;

/**
 * Decides how the content must rotate to stay upright for traffic, and which mount notice applies when it may not.
 * `layout` is what the system draws: 'portrait', 'inverted-portrait' or 'landscape'. `orientation` is the setting.
 */
export const getMountCorrection = ({ layout, orientation, upEdge, isFlat }) => {
  const flatNoticeKey = isFlat ? 'notice_mount_flat' : null;
  if (upEdge === null) return { rotationDeg: 0, noticeKey: flatNoticeKey };

  const isMountSideways = isQuarterTurn(ROTATION_DEG_BY_EDGE[upEdge]);
  // The system turns a landscape layout both ways, so a correction on top of it could swap every signal.
  if (layout === 'landscape')
    return { rotationDeg: 0, noticeKey: flatNoticeKey ?? (isMountSideways ? null : 'notice_mount_needs_landscape') };
  if (isMountSideways && orientation === 'portrait') return { rotationDeg: 0, noticeKey: flatNoticeKey ?? 'notice_mount_needs_portrait' };

  const systemRotationDeg = layout === 'inverted-portrait' ? 180 : 0;
  return { rotationDeg: (ROTATION_DEG_BY_EDGE[upEdge] + systemRotationDeg) % 360, noticeKey: flatNoticeKey };
};

export const rotateSize = ({ width, height }, rotationDeg) =>
  isQuarterTurn(rotationDeg) ? { width: height, height: width } : { width, height };

/** Returns the safe-area `insets` as content rotated clockwise by `rotationDeg` meets them. */
export const rotateInsets = (insets, rotationDeg) =>
  Object.fromEntries(EDGES_CLOCKWISE.map((edge, index) => [edge, insets[EDGES_CLOCKWISE[(index + rotationDeg / 90) % 4]]]));

/** Returns the signal for a hold at `{ x, y }` in the unrotated screen: the viewer's left, centre or right third. */
export const getHoldMode = ({ x, y }, { width, height }, rotationDeg) => {
  const fractionFromLeft = { 0: x / width, 90: y / height, 180: 1 - x / width, 270: 1 - y / height }[rotationDeg];
  if (fractionFromLeft < 1 / 3) return 'left';
  return fractionFromLeft > 2 / 3 ? 'right' : 'hazard';
};

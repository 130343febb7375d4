/** Sends real touch events through a page's `devTools` session. Each point is `{ x, y }` and stands for one finger. */
export const createTouchScreen = (devTools) => {
  const sendTouches = (type, points) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });

  return {
    /** `points` lists every finger on the screen, those that are already down first. */
    touchDown: (...points) => sendTouches('touchStart', points),
    moveTouch: (point) => sendTouches('touchMove', [point]),
    releaseTouches: () => sendTouches('touchEnd', []),
  };
};

export const getCenterPoint = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

// Polygons in a 100 by 100 box. A stroke of the fill colour rounds their corners.
export const CHEVRON_POINTS = {
  left: '3,50 48,3 97,3 52,50 97,97 48,97',
  right: '97,50 52,3 3,3 48,50 3,97 52,97',
};
export const CHEVRON_STROKE_WIDTH = 5;

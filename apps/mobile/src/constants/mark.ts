interface Scale {
  cx: number;
  cy: number;
  rx: number;
  ry: number;
}

/** Scales that hang in a slight curve, in two staggered files that meet at the tip. */
function catkin(x: number, y: number, count: number): Scale[] {
  return Array.from({ length: count }, (_, index) => {
    const along = index / (count - 1);
    const girth = Math.sin(Math.PI * (0.06 + 0.9 * along)) ** 0.6;
    const side = index === 0 || index === count - 1 ? 0 : (-1) ** index;
    return {
      cx: x + 3 * Math.sin(2.4 * along) + side * 3.9 * girth,
      cy: y + 4.3 * index,
      rx: 2.4 + 1.5 * girth,
      ry: 3 + girth,
    };
  });
}

/** The mark: two catkins and a leaf on a birch twig. The app and its icons are both drawn from it. */
export const CATKIN_MARK = {
  viewBox: '0 0 100 100',
  twig: 'M10 22 Q44 4 72 20 M27 15 Q31 20 31 27 M49 13 Q55 19 55 27',
  leaf: 'M71 19 Q94 20 91 50 Q66 44 71 19 Z',
  scales: [...catkin(31, 31, 10), ...catkin(55, 31, 14)],
};

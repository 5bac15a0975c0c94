/** Ratio of the inner to the outer radius in a star made of two overlapping squares. */
const INNER_RADIUS_RATIO = Math.SQRT1_2 / Math.cos(Math.PI / 8);

/** SVG `points` for the outline of an eight-point star. */
export function getStarPoints(center: number, radius: number): string {
  return Array.from({ length: 16 }, (_, index) => {
    const angle = (index * Math.PI) / 8;
    const distance = index % 2 === 0 ? radius : radius * INNER_RADIUS_RATIO;
    return `${center + distance * Math.sin(angle)},${center - distance * Math.cos(angle)}`;
  }).join(' ');
}

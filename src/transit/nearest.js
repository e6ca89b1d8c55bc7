import { metresBetween } from './distance';

/** The `count` places closest to a point, nearest first, as `[{ place, metres }]`. */
export const nearest = (places, point, count) => {
  const closest = [];
  for (const place of places) {
    const metres = metresBetween(point, place);
    if (closest.length === count && metres >= closest[count - 1].metres) continue;
    const farther = closest.findIndex((other) => other.metres > metres);
    closest.splice(farther < 0 ? closest.length : farther, 0, { place, metres });
    if (closest.length > count) closest.pop();
  }
  return closest;
};

export const nearestWithin = (places, point, limitMetres) =>
  nearest(places, point, 1).find(({ metres }) => metres <= limitMetres)?.place;

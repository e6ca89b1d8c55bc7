import { useMemo, useState } from 'react';

import { directionsOf } from '../../transit/lineRoutes';

/** The chosen direction of a line and its variants. One that the line lacks gives way to one it has. */
export const useDirection = (line, firstDirection) => {
  const directions = useMemo(() => directionsOf(line), [line]);
  const [wanted, setDirection] = useState(firstDirection);
  const { direction, variants } =
    directions.find((each) => each.direction === wanted) ?? directions[0];
  return { directions, direction, variants, setDirection };
};

import { useMemo, useState } from 'react';

import { waysOf } from '../../transit/lineRoutes';

/** The chosen direction of a line and its variants. One that the line lacks gives way to one it has. */
export const useDirection = (line, firstDirection) => {
  const ways = useMemo(() => waysOf(line), [line]);
  const [wanted, setDirection] = useState(firstDirection);
  const way = ways.find(({ direction }) => direction === wanted) ?? ways[0];
  return { ...way, ways, setDirection };
};

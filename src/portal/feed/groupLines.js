import { inKeyOrder } from './ordering';
import { remember } from '../../transit/remember';

const CLOSING_REMARKS = /( ?\([^()]*\))+$/;

/** Gathers routes into lines by their public code, and gives both in their stored form. */
export const groupLines = (routes, patterns) => {
  const tripCounts = routes.map(() => 0);
  for (const { route, trips } of patterns) tripCounts[route] += trips.length;

  const variantsByLine = new Map();
  routes.forEach(({ line }, index) => {
    remember(variantsByLine, line.id, () => []).push({ line, tripCount: tripCounts[index] });
  });

  const { items, indexes } = inKeyOrder(variantsByLine);
  return {
    lines: items.map(describeLine),
    routes: routes.map(({ id, line }) => ({ id, name: line.name, line: indexes.get(line.id) })),
  };
};

/** The busiest variant stands for the line, less a remark such as "(Directo)" that sets it apart. */
const describeLine = (variants) => {
  const { line } = variants.reduce((best, next) => (next.tripCount > best.tripCount ? next : best));
  const name = line.name.replace(CLOSING_REMARKS, '');
  const remarks = line.name.slice(name.length);
  return variants.every((variant) => variant.line.name.endsWith(remarks))
    ? line
    : { ...line, name };
};

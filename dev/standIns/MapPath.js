import { StyleSheet, View } from 'react-native';

const SHORTEST_STROKE = 3;

const describe = ({ lat, lng }) => `${lat.toFixed(3)}, ${lng.toFixed(3)}`;

/** A polyline made of rotated views. Its label says where it starts and ends. */
const MapPath = ({ points, color, isWalk, toPixel }) => {
  const thickness = isWalk ? 2 : 5;
  const strokes = [];
  let from = toPixel(points[0]);
  for (const to of points.map(toPixel)) {
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    if (length < SHORTEST_STROKE) continue;
    strokes.push({
      left: (from.x + to.x - length - thickness) / 2,
      top: (from.y + to.y - thickness) / 2,
      width: length + thickness,
      height: thickness,
      backgroundColor: color,
      transform: [{ rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` }],
    });
    from = to;
  }

  return (
    <View
      aria-label={`Path from ${describe(points[0])} to ${describe(points.at(-1))}`}
      style={styles.stroke}>
      {strokes.map((stroke, index) => (
        <View key={index} style={[styles.stroke, stroke]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stroke: { position: 'absolute', borderRadius: 3, pointerEvents: 'none' },
});

export default MapPath;

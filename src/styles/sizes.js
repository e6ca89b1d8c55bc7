const sizes = {
  target: 48,
  row: 56,
  icon: 24,
  smallIcon: 16,
  corner: 12,
  pill: 999,
  widestBar: 500,
};

export default sizes;

const sizes = {
  target: 48,
  row: 56,
  icon: 24,
  inlineIcon: 20,
  smallIcon: 16,
  tabBar: 64,
  corner: 12,
  pill: 999,
  widestBar: 500,
};

export default sizes;

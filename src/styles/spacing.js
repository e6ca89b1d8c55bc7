const spacing = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };

export default spacing;

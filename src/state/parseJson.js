/** The value in a stored row, or undefined when the row is damaged. */
export const parseJson = (row) => {
  try {
    return JSON.parse(row);
  } catch {
    return undefined;
  }
};

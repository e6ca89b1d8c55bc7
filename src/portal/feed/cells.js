// Readers for the feed's kinds of cell. Each gives null for a value that it cannot use.
import { dateOf, dayOf } from '../../transit/days';

export const readNumber = (cell) => {
  const number = Number(cell);
  return cell !== '' && Number.isFinite(number) ? number : null;
};

/** No part of Andalusia lies on the equator or the meridian, so a zero stands for "unknown". */
export const readPoint = (latCell, lngCell) => {
  const lat = readNumber(latCell);
  const lng = readNumber(lngCell);
  return lat && lng && Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
};

/** `20261012` as a day number. */
export const readDay = (cell) => {
  const match = cell.match(/^(\d{4})(\d\d)(\d\d)$/);
  if (!match) return null;
  const [year, month, date] = match.slice(1).map(Number);
  const day = dayOf(year, month, date);
  return dateOf(day).month === month ? day : null;
};

/** `24:50:00` as minutes past midnight. */
export const readMinutes = (cell) => {
  const match = cell.match(/^([0-4]?\d):([0-5]\d)(:[0-5]\d)?$/);
  return match && Number(match[1]) * 60 + Number(match[2]);
};

import { dotted } from '../../i18n/joinParts';

export const townAndZone = ({ town, zone }, t) => dotted(town, zone && t('fares.zone', { zone }));

/** The name of a trip's end. */
export const placeName = (place, t) => {
  if (place.kind === 'location') return t('planner.myLocation');
  return place.kind === 'point' ? t('planner.pointNear', { name: place.near }) : place.name;
};

export const salesPointName = (point, t) => point.name || t('map.salesPoint');

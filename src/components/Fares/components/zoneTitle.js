import { dotted } from '../../../i18n/joinParts';

export const zoneTitle = ({ id, name }, t) => dotted(t('fares.zone', { zone: id }), name);

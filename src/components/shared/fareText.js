import { dotted } from '../../i18n/joinParts';

/** A ride's prices in one line, or nothing when they are not known. */
export const fareText = (fare, { t, format }) =>
  dotted(
    fare?.cardEur && t('fares.byCard', { price: format.price(fare.cardEur) }),
    fare?.cashEur && t('fares.inCash', { price: format.price(fare.cashEur) })
  );

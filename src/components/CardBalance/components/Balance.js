import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';

import { spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import spacing from '../../../styles/spacing';
import { tripsCovered } from '../../../transit/fares';
import ListRow from '../../shared/ListRow';
import Panel from '../../shared/Panel';
import PillButton from '../../shared/PillButton';
import SectionHeading from '../../shared/SectionHeading';

const Balance = ({ read, fares, onReadAgain }) => {
  const { t, format } = useText();
  const { colors } = useTheme();
  const onPrimary = { color: colors.onPrimary };
  const balance = format.price(read.balanceEur);
  const chip = t('card.chip', { number: read.maskedNumber });
  const readAt = format.dateAndTime(Date.parse(read.readAt));
  const cardFares = fares.filter(({ cardEur }) => cardEur);

  return (
    <>
      <Panel
        accessible
        aria-live="polite"
        aria-label={spoken(t('card.balance'), balance, chip, readAt)}
        style={[styles.card, { backgroundColor: colors.primary }]}>
        <View style={[layout.row, styles.spread]}>
          <Text variant="titleMedium" style={onPrimary}>
            {t('card.balance')}
          </Text>
          <Icon source="contactless-payment" size={32} color={colors.onPrimary} />
        </View>
        <Text variant="displayMedium" style={onPrimary}>
          {balance}
        </Text>
        <View style={[layout.wrap, styles.spread]}>
          <Text variant="labelLarge" style={onPrimary}>
            {chip}
          </Text>
          <Text variant="bodyMedium" style={onPrimary}>
            {readAt}
          </Text>
        </View>
      </Panel>
      <View style={layout.gutter}>
        <PillButton icon="refresh" label={t('card.readAgain')} onPress={onReadAgain} />
      </View>
      {cardFares.length > 0 && <SectionHeading title={t('card.covers')} />}
      <Panel>
        {cardFares.map(({ jumps, cardEur }) => (
          <ListRow
            key={jumps}
            title={t('fares.jumps', { count: jumps })}
            details={[t('card.perTrip', { price: format.price(cardEur) })]}
            value={t('card.trips', { count: tripsCovered(read.balanceEur, cardEur) })}
          />
        ))}
      </Panel>
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.large,
    padding: spacing.huge,
    marginBottom: spacing.medium,
    borderRadius: spacing.large,
  },
  spread: { justifyContent: 'space-between' },
});

export default Balance;

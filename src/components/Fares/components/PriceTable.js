import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import spacing from '../../../styles/spacing';
import { useHasLargeText } from '../../../styles/useHasLargeText';
import MutedText from '../../shared/MutedText';
import Row from '../../shared/Row';

/** Rows of `{ name, cashEur, cardEur }` under Cash and Card. A null price is one that is not published. */
const PriceTable = ({ rows }) => {
  const { t, format } = useText();
  const nameCell = useHasLargeText() ? styles.ownLine : styles.name;
  const priceText = (price) => (price === null ? t('fares.notPublished') : format.price(price));
  const renderPrice = (price) =>
    price === null ? (
      <MutedText variant="bodySmall" style={styles.price}>
        {priceText(price)}
      </MutedText>
    ) : (
      <Text variant="titleMedium" style={[styles.price, layout.figures]}>
        {priceText(price)}
      </Text>
    );

  return (
    <View style={styles.table}>
      <View aria-hidden style={[layout.wrap, layout.gutter]}>
        <View style={nameCell} />
        <MutedText variant="labelMedium" style={styles.price}>
          {t('fares.cash')}
        </MutedText>
        <MutedText variant="labelMedium" style={styles.price}>
          {t('fares.card')}
        </MutedText>
      </View>
      {rows.map(({ name, cashEur, cardEur }, index) => (
        <Row
          key={index}
          label={spoken(
            name,
            `${t('fares.cash')} ${priceText(cashEur)}`,
            `${t('fares.card')} ${priceText(cardEur)}`
          )}
          style={[layout.wrap, styles.row]}>
          <Text variant="bodyLarge" style={nameCell}>
            {name}
          </Text>
          {renderPrice(cashEur)}
          {renderPrice(cardEur)}
        </Row>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { paddingVertical: spacing.small },
  row: { minHeight: 0 },
  name: { flex: 2 },
  ownLine: { width: '100%' },
  price: { flex: 1, textAlign: 'right' },
});

export default PriceTable;

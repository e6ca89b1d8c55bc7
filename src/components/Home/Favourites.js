import { StyleSheet, View } from 'react-native';

import FavouriteLine from './FavouriteLine';
import FavouriteStop from './FavouriteStop';
import { useText } from '../../i18n/useText';
import layout from '../../styles/layout';
import spacing from '../../styles/spacing';
import SectionHeading from '../shared/SectionHeading';

const Favourites = ({ stops, lines }) => {
  const { t } = useText();
  return (
    <>
      {stops.length > 0 && <SectionHeading title={t('home.stops')} />}
      <View style={layout.stack}>
        {stops.map((favourite) => (
          <FavouriteStop key={favourite.id} favourite={favourite} />
        ))}
      </View>
      {lines.length > 0 && <SectionHeading title={t('home.lines')} />}
      <View style={styles.lines}>
        {lines.map((favourite) => (
          <FavouriteLine key={favourite.id} favourite={favourite} />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({ lines: { gap: spacing.small } });

export default Favourites;

import { useRemoveFavourite } from './useRemoveFavourite';
import { useText } from '../../i18n/useText';
import { useFavouriteActions, useFavourites } from '../../state/saved/favourites';
import IconAction from '../shared/IconAction';

/** `subject` is the `{ type, refId, name }` of a line or stop. */
const FavouriteStar = ({ subject, color }) => {
  const { t } = useText();
  const isFavourite = useFavourites(subject.type).some(({ refId }) => refId === subject.refId);
  const { find, add } = useFavouriteActions();
  const removeFavourite = useRemoveFavourite();

  const toggle = () => {
    const favourite = find(subject);
    if (favourite) removeFavourite(favourite);
    else add(subject);
  };

  return (
    <IconAction
      icon={isFavourite ? 'star' : 'star-outline'}
      label={isFavourite ? t('favourites.remove') : t('favourites.add')}
      color={color}
      onPress={toggle}
    />
  );
};

export default FavouriteStar;

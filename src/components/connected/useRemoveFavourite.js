import { useText } from '../../i18n/useText';
import { useFavouriteActions } from '../../state/saved/favourites';
import { useToast } from '../shared/ToastProvider';

/** Removes a favourite and offers to undo it. */
export const useRemoveFavourite = () => {
  const { t } = useText();
  const { remove, put } = useFavouriteActions();
  const showToast = useToast();
  return (favourite) => {
    remove(favourite);
    showToast(t('favourites.removed'), { label: t('common.undo'), onPress: () => put(favourite) });
  };
};

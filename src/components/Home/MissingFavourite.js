import { useText } from '../../i18n/useText';
import { useRemoveFavourite } from '../connected/useRemoveFavourite';
import ListRow from '../shared/ListRow';
import Panel from '../shared/Panel';
import RowWithAction from '../shared/RowWithAction';

/** A favourite that was not found. It is out of service only if every source has answered. */
const MissingFavourite = ({ favourite, sources }) => {
  const { t } = useText();
  const removeFavourite = useRemoveFavourite();
  const name = favourite.nickname || favourite.name;
  const failed = sources.find(({ error, isFetching }) => error && !isFetching);
  const isGone = sources.every(({ data, isFetching }) => data && !isFetching);

  return (
    <Panel>
      <RowWithAction
        icon="delete-outline"
        label={t('favourites.delete', { name })}
        onPress={() => removeFavourite(favourite)}>
        {failed ? (
          <ListRow
            icon="refresh"
            title={name}
            details={[t('favourites.unchecked')]}
            onPress={failed.retry}
          />
        ) : (
          <ListRow title={name} details={[isGone ? t('common.outOfService') : t('loading.wait')]} />
        )}
      </RowWithAction>
    </Panel>
  );
};

export default MissingFavourite;

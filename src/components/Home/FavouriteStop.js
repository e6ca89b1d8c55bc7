import { useState } from 'react';

import MissingFavourite from './MissingFavourite';
import { useOpenStop } from '../connected/useOpeners';
import FavouriteEditor from './components/FavouriteEditor';
import FavouriteHeading from './components/FavouriteHeading';
import { useNetwork } from '../../state/network/NetworkContext';
import { useFavouriteActions } from '../../state/saved/favourites';
import { useStop } from '../../state/useStop';
import { useStopBoard } from '../../state/useStopBoard';
import NextDepartures from '../connected/NextDepartures';
import { useRemoveFavourite } from '../connected/useRemoveFavourite';
import Panel from '../shared/Panel';

const StopCard = ({ favourite, stop }) => {
  const openStop = useOpenStop(favourite.viaLineId);
  const { placeOf } = useNetwork();
  const { edit } = useFavouriteActions();
  const removeFavourite = useRemoveFavourite();
  const board = useStopBoard(stop, favourite.lineIds);
  const [isEditing, setIsEditing] = useState(false);

  const save = (changes) => {
    edit(favourite, changes);
    setIsEditing(false);
  };

  return (
    <Panel>
      <FavouriteHeading
        favourite={favourite}
        stopName={stop.name}
        town={placeOf(stop).town}
        onOpen={() => openStop(stop.id)}
        onEdit={() => setIsEditing(true)}
      />
      <NextDepartures stop={stop} board={board} />
      {isEditing && (
        <FavouriteEditor
          favourite={favourite}
          lines={board.lines}
          onSave={save}
          onRemove={() => removeFavourite(favourite)}
        />
      )}
    </Panel>
  );
};

const FavouriteStop = ({ favourite }) => {
  const { stop, sources } = useStop(favourite.refId, favourite.viaLineId);
  return stop ? (
    <StopCard favourite={favourite} stop={stop} />
  ) : (
    <MissingFavourite favourite={favourite} sources={sources} />
  );
};

export default FavouriteStop;

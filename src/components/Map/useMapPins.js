import { useCallback, useMemo, useState } from 'react';

import { clusterKind } from '../../data/pinImages';
import { useText } from '../../i18n/useText';
import { useFavourites } from '../../state/saved/favourites';
import { useConsortium } from '../../state/saved/settings';
import { clusterPlaces, markersIn, regionOpening } from '../../transit/mapClusters';
import { consortiumRegion } from '../../transit/mapRegion';
import { toPin } from '../shared/toPin';

/**
 * A browsable map of `places` of one `kind`: the props for MapCanvas, and `moveTo(region)`.
 * Only what is in view gets a pin. Favourite stops and the `selected` place never hide in a cluster.
 */
export const useMapPins = ({ places, kind, selected, onSelect }) => {
  const { t } = useText();
  const consortium = useConsortium();
  const favourites = useFavourites('stop');
  const [region, setRegion] = useState(() => consortiumRegion(consortium));
  const [regionInView, setRegionInView] = useState(region);

  const moveTo = useCallback((target) => {
    setRegion(target);
    setRegionInView(target);
  }, []);

  const clusters = useMemo(() => clusterPlaces(places ?? []), [places]);
  const starred = useMemo(
    () =>
      kind === 'stop' && places
        ? places.filter(({ id }) => favourites.some(({ refId }) => refId === id))
        : [],
    [places, kind, favourites]
  );

  const pins = useMemo(() => {
    const toClusterPin = ({ id, count, lat, lng }) => ({
      id,
      lat,
      lng,
      kind: clusterKind(count),
      label: t('map.cluster', { total: count }),
    });
    const all = [
      ...markersIn(clusters, regionInView).map((marker) =>
        marker.place ? toPin(marker.place, kind) : toClusterPin(marker)
      ),
      ...starred.map((stop) => toPin(stop, 'favourite')),
      ...(selected ? [toPin(selected, 'selected')] : []),
    ];
    // A place listed twice keeps its last pin.
    return [...new Map(all.map((pin) => [pin.id, pin])).values()];
  }, [clusters, regionInView, kind, starred, selected, t]);

  const onPinPress = useCallback(
    (id) => {
      // Clusters are numbered; places have the portal's ids.
      if (typeof id === 'number') return moveTo(regionOpening(clusters, id));
      const place = places.find((each) => each.id === id);
      return place && onSelect(place);
    },
    [clusters, places, moveTo, onSelect]
  );

  return { mapProps: { region, pins, onPinPress, onRegionChange: setRegionInView }, moveTo };
};

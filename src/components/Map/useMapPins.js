import { useCallback, useMemo, useState } from 'react';

import { clusterKind } from '../../data/pinImages';
import { useText } from '../../i18n/useText';
import { useFavourites } from '../../state/saved/favourites';
import { useConsortium } from '../../state/saved/settings';
import { clusterPlaces, isClusterId, markersIn, regionOpening } from '../../transit/mapClusters';
import { consortiumRegion } from '../../transit/mapRegion';
import { uniqueBy } from '../../transit/uniqueBy';
import { toPin } from '../shared/toPin';

/**
 * A browsable map of `places` of one `kind`: the props for MapCanvas, and `moveTo(region)`.
 * Places get a pin while in view; favourite stops and the `selected` place always have their own.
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
    return uniqueBy(all, ({ id }) => id);
  }, [clusters, regionInView, kind, starred, selected, t]);

  const onPinPress = useCallback(
    (id) => {
      if (isClusterId(id)) return moveTo(regionOpening(clusters, id));
      const place = places.find((each) => each.id === id);
      return place && onSelect(place);
    },
    [clusters, places, moveTo, onSelect]
  );

  return { mapProps: { region, pins, onPinPress, onRegionChange: setRegionInView }, moveTo };
};

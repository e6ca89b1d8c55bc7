import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useTrip } from '../../state/trip/TripContext';

// Handlers that keep their identity, so that the rows they are given to are not redrawn.

export const useOpenLine = () => {
  const navigation = useNavigation();
  return useCallback(
    (line) => navigation.navigate('LineDetail', { lineId: line.id }),
    [navigation]
  );
};

export const useOpenStop = (viaLineId) => {
  const navigation = useNavigation();
  return useCallback(
    (stopId) => navigation.navigate('StopDetail', { stopId, viaLineId }),
    [navigation, viaLineId]
  );
};

/** Opens the planner with an `origin` or `destination` filled in. */
export const useOpenPlanner = () => {
  const navigation = useNavigation();
  const { changeDraft } = useTrip();
  return useCallback(
    (ends) => {
      changeDraft(ends);
      navigation.popTo('Tabs', { screen: 'Planner' });
    },
    [navigation, changeDraft]
  );
};

export const useOpenTimetableAt = (stopId) => {
  const navigation = useNavigation();
  return useCallback(
    (lineId, direction) => navigation.navigate('Timetable', { lineId, direction, stopId }),
    [navigation, stopId]
  );
};

import { ScrollView, View } from 'react-native';

import PlanResults from './PlanResults';
import RecentTrips from './RecentTrips';
import WhenFields from './WhenFields';
import EndFields from './components/EndFields';
import { useText } from '../../i18n/useText';
import { useServices } from '../../state/ServicesContext';
import { useNetwork } from '../../state/network/NetworkContext';
import { useTrip } from '../../state/trip/TripContext';
import { useTripSearch } from '../../state/trip/useTripSearch';
import layout from '../../styles/layout';
import DataGate from '../connected/DataGate';
import StatusBanner from '../connected/StatusBanner';
import Callout from '../shared/Callout';
import HeaderPill from '../shared/HeaderPill';
import Loading from '../shared/Loading';
import PillButton from '../shared/PillButton';
import Screen from '../shared/Screen';

const Planner = ({ navigation }) => {
  const { t } = useText();
  const { system } = useServices();
  const { timetable } = useNetwork();
  const { draft, setDraft } = useTrip();
  const { search, isLocating, problem, plan } = useTripSearch();

  const swap = () => {
    const swapped = { ...draft, origin: draft.destination, destination: draft.origin };
    if (plan) search(swapped);
    else setDraft(swapped);
  };

  return (
    <Screen isTab>
      <HeaderPill title={t('planner.title')} />
      <DataGate sources={[timetable]}>
        <ScrollView contentContainerStyle={layout.page}>
          <StatusBanner sources={[timetable]} />
          <View style={layout.controls}>
            <EndFields
              draft={draft}
              onChoose={(end) => navigation.navigate('StopSearch', { end })}
              onSwap={swap}
            />
            <WhenFields />
            {problem && (
              <Callout
                icon="alert-circle-outline"
                text={t(`planner.problems.${problem}`)}
                action={
                  problem === 'noPosition' && {
                    label: t('common.openSettings'),
                    onPress: system.openSettings,
                  }
                }
              />
            )}
            <View style={layout.gutter}>
              <PillButton
                look="filled"
                icon="magnify"
                label={t('common.search')}
                onPress={() => search(draft)}
              />
            </View>
          </View>
          {isLocating && <Loading />}
          {plan && <PlanResults plan={plan} />}
          {!plan && !isLocating && (
            <RecentTrips onChoose={(ends) => search({ ...draft, ...ends })} />
          )}
        </ScrollView>
      </DataGate>
    </Screen>
  );
};

export default Planner;

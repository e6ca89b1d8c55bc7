import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useText } from '../../i18n/useText';
import { useNetwork } from '../../state/network/NetworkContext';
import spacing from '../../styles/spacing';
import { stopAcrossTheRoad } from '../../transit/acrossTheRoad';
import { stopAsPlace } from '../../transit/tripEnds';
import MapInset from '../connected/MapInset';
import StopBanner from '../connected/StopBanner';
import { useOpenPlanner } from '../connected/useOpeners';
import ChipRow from '../shared/ChipRow';
import Panel from '../shared/Panel';
import PillButton from '../shared/PillButton';
import { toPin } from '../shared/toPin';

const StopSummary = ({ stop, viaLineId }) => {
  const { t } = useText();
  const navigation = useNavigation();
  const { network } = useNetwork();
  const openPlanner = useOpenPlanner();
  const pins = useMemo(() => [toPin(stop, 'selected')], [stop]);
  const across = useMemo(() => stopAcrossTheRoad(network, stop), [network, stop]);

  return (
    <>
      <Panel style={styles.place}>
        <StopBanner stop={stop} viaLineId={viaLineId} />
        <MapInset height={104} pins={pins} isStill />
      </Panel>
      <ChipRow>
        <PillButton
          icon="directions"
          label={t('stop.plan')}
          onPress={() => openPlanner({ origin: stopAsPlace(stop) })}
        />
        {across && (
          <PillButton
            icon="swap-horizontal"
            label={t('stop.across')}
            onPress={() => navigation.push('StopDetail', { stopId: across.id })}
          />
        )}
      </ChipRow>
    </>
  );
};

const styles = StyleSheet.create({ place: { marginBottom: spacing.small } });

export default memo(StopSummary);

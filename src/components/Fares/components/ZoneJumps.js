import { useState } from 'react';

import JumpMatrix from './JumpMatrix';
import { zoneTitle } from './zoneTitle';
import { firstFew } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import ListRow from '../../shared/ListRow';
import Panel from '../../shared/Panel';
import SectionHeading from '../../shared/SectionHeading';

const TOWNS_SHOWN = 4;

const ZoneRow = ({ zone }) => {
  const { t } = useText();
  const [isOpen, setIsOpen] = useState(false);
  const towns = firstFew(zone.towns, isOpen ? Infinity : TOWNS_SHOWN);
  const folding = zone.towns.length > TOWNS_SHOWN && {
    endIcon: isOpen ? 'chevron-up' : 'chevron-down',
    'aria-expanded': isOpen,
    onPress: () => setIsOpen(!isOpen),
  };
  return <ListRow title={zoneTitle(zone, t)} details={[towns]} {...folding} />;
};

const ZoneJumps = ({ zones, jumps }) => {
  const { t } = useText();
  return (
    <>
      {jumps.length > 0 && (
        <>
          <SectionHeading title={t('fares.matrix')} />
          <JumpMatrix zones={zones} jumps={jumps} />
        </>
      )}
      <SectionHeading title={t('fares.zones')} />
      <Panel>
        {zones.map((zone) => (
          <ZoneRow key={zone.id} zone={zone} />
        ))}
      </Panel>
    </>
  );
};

export default ZoneJumps;

import PriceTable from './PriceTable';
import { useText } from '../../../i18n/useText';
import Footnote from '../../shared/Footnote';
import Panel from '../../shared/Panel';
import SectionHeading from '../../shared/SectionHeading';

const IntercityFares = ({ fares, date }) => {
  const { t } = useText();
  return (
    <>
      <SectionHeading title={t('fares.intercity')} detail={date} />
      <Panel>
        <PriceTable
          rows={fares.map((fare) => ({ ...fare, name: t('fares.jumps', { count: fare.jumps }) }))}
        />
      </Panel>
      <Footnote>{t('fares.aboutJumps')}</Footnote>
    </>
  );
};

export default IntercityFares;

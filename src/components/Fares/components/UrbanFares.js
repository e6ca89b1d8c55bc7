import PriceTable from './PriceTable';
import { useText } from '../../../i18n/useText';
import Panel from '../../shared/Panel';
import SectionHeading from '../../shared/SectionHeading';

const UrbanFares = ({ fares, date }) => {
  const { t } = useText();
  const rows = fares.flatMap(({ label, cardEur, transferEur }) => [
    { name: t('fares.withoutTransfer', { city: label }), cashEur: null, cardEur },
    { name: t('fares.withTransfer', { city: label }), cashEur: null, cardEur: transferEur },
  ]);
  return (
    <>
      <SectionHeading title={t('fares.urban')} detail={date} />
      <Panel>
        <PriceTable rows={rows} />
      </Panel>
    </>
  );
};

export default UrbanFares;

import CloseButton from './CloseButton';
import Sheet from './Sheet';
import PlaceBanner from '../../shared/PlaceBanner';

const TitledSheet = ({ title, detail, onClose, children }) => (
  <Sheet
    onClose={onClose}
    banner={
      <PlaceBanner title={title} detail={detail}>
        <CloseButton onPress={onClose} />
      </PlaceBanner>
    }>
    {children}
  </Sheet>
);

export default TitledSheet;

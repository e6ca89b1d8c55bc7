import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { dotted, spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import { codeOf } from '../../../transit/lines';
import MutedText from '../../shared/MutedText';
import Row from '../../shared/Row';
import RowWithAction from '../../shared/RowWithAction';

const FavouriteHeading = ({ favourite, stopName, town, onOpen, onEdit }) => {
  const { t } = useText();
  const { nickname, lineIds = [] } = favourite;
  const name = nickname || stopName;
  const codes = lineIds.map(codeOf).join(', ');
  const detail = dotted(nickname && stopName, town, codes && t('favourites.onlyLines', { codes }));

  return (
    <RowWithAction icon="pencil-outline" label={t('favourites.edit', { name })} onPress={onEdit}>
      <Row label={spoken(name, detail)} onPress={onOpen}>
        <View style={layout.fill}>
          <Text variant="heading">{name}</Text>
          <MutedText>{detail}</MutedText>
        </View>
      </Row>
    </RowWithAction>
  );
};

export default FavouriteHeading;

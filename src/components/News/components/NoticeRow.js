import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spoken } from '../../../i18n/joinParts';
import { useText } from '../../../i18n/useText';
import layout from '../../../styles/layout';
import spacing from '../../../styles/spacing';
import MutedText from '../../shared/MutedText';
import Panel from '../../shared/Panel';
import Row from '../../shared/Row';
import { noticeTitle } from '../../shared/noticeTitle';

const NoticeRow = ({ notice, onPress }) => {
  const { t, format } = useText();
  const title = noticeTitle(notice, t);
  const date = format.date(notice.firstDay);
  return (
    <Panel style={styles.spaced}>
      <Row label={spoken(title, date, notice.summary)} onPress={onPress}>
        <View style={[layout.fill, styles.spaced]}>
          <MutedText variant="labelMedium">{date}</MutedText>
          <Text variant="titleMedium">{title}</Text>
          <MutedText>{notice.summary}</MutedText>
        </View>
      </Row>
    </Panel>
  );
};

const styles = StyleSheet.create({ spaced: { marginVertical: spacing.tiny } });

export default NoticeRow;

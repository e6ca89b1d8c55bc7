import { Image } from 'react-native';

import mark from '../../../assets/mark.png';

const AppMark = ({ size }) => (
  <Image aria-hidden source={mark} style={{ width: size, height: size, borderRadius: size / 2 }} />
);

export default AppMark;

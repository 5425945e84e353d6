import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Share } from 'react-native';

export const sharing = {
  copyText: text => Clipboard.setString(text),
  shareText: message => Share.share({ message }),
  openUrl: url => Linking.openURL(url),
};

import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

it('writes the text to the system clipboard', () => {
  clipboard.copyText('R-2027-004518');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('R-2027-004518');
});

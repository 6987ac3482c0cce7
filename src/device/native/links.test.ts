import { Linking } from 'react-native';
import { links } from './links';

it('opens a URL for which canOpenURL is false', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await links.openUrl('tel:122');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:122');
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl('tel:122')).rejects.toThrow('No Activity found');
});

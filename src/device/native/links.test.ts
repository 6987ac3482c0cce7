import { Linking, Platform } from 'react-native';
import { links } from './links';

it('opens a URL for which canOpenURL is false', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await links.openUrl('tel:122');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:122');
});

it('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(links.openUrl('tel:122')).rejects.toThrow('No Activity found');
});

describe('a failed call on a phone that can call', () => {
  beforeEach(() => {
    jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  });

  it('counts as a cancelled prompt on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await expect(links.openUrl('tel:122')).resolves.toBeUndefined();
  });

  it('rejects on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await expect(links.openUrl('tel:122')).rejects.toThrow('Unable to open URL');
  });
});

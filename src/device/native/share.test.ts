import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('shares the text without treating a cancellation as an error', async () => {
  await share.shareText({ title: 'Notice', message: 'Road closed' });

  expect(Share.open).toHaveBeenCalledWith({
    title: 'Notice',
    subject: 'Notice',
    message: 'Road closed',
    failOnCancel: false,
  });
});

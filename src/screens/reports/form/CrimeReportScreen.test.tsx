import { fireEvent, screen } from '@testing-library/react-native';
import {
  getParts,
  getSubmissions,
  listStoredReports,
  REPORT_TEXT,
} from '../../../../test/builders/reports';
import {
  advanceTime,
  enterText,
  pressControl,
  relaunchApp,
  flushUpdates,
} from '../../../../test/renderApp';
import { attachPhotos, openCrimeForm, submitDescription } from '../../../../test/reportSteps';

const getSubmitButton = () => screen.getByRole('button', { name: 'Submit report' });
const toggleLocation = () => pressControl('Use my location', 'switch');

async function chooseEventTime(date: Date) {
  await pressControl(/^When\?/);
  await flushUpdates(() => screen.getByTestId('date-picker').props.onConfirm(date));
}

describe('the description', () => {
  it.each([
    ['19 letters', 'a'.repeat(19)],
    ['10 Cyrillic letters of 20 bytes', 'абвгдђежзи'],
    ['10 letters padded with spaces', 'a'.repeat(10).padEnd(30)],
  ])('disables Submit with %s', async (_name, text) => {
    await openCrimeForm();

    await enterText('What happened?', text);

    expect(getSubmitButton()).toBeDisabled();
  });

  it('is refused on press when it has 4001 characters', async () => {
    const { server } = await openCrimeForm();

    await submitDescription('a'.repeat(4001));

    expect(screen.getByText('Enter at most 4000 characters.')).toBeOnTheScreen();
    expect(getSubmissions(server)).toEqual([]);
  });
});

describe('Submit', () => {
  it('sends every entered value', async () => {
    const { server } = await openCrimeForm();
    await enterText('Where?', ' Car park ');
    await chooseEventTime(new Date('2027-01-09T20:15:00Z'));
    await enterText('Email', 'ana@example.org');

    await submitDescription();

    expect(getSubmissions(server)).toMatchObject([
      {
        kind: 'crime',
        text: REPORT_TEXT,
        place_text: 'Car park',
        event_at: '2027-01-09T20:15:00.000Z',
        contact: { name: null, phone: null, email: 'ana@example.org' },
      },
    ]);
  });

  it('sends one report on a double tap', async () => {
    const { server } = await openCrimeForm();
    await enterText('What happened?', REPORT_TEXT);
    const button = getSubmitButton();

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(getSubmissions(server)).toHaveLength(1);
  });

  it('refuses an event time in the future', async () => {
    await openCrimeForm();
    await chooseEventTime(new Date(Date.now() + 3_600_000));

    await submitDescription();

    expect(screen.getByText('This time is in the future.')).toBeOnTheScreen();
  });

  it.each(['065/123-456', '+387 65 123 456', '00387 (0)65 123-456', '+49 30 901820'])(
    'accepts the phone number %s',
    async phone => {
      const { server } = await openCrimeForm();
      await enterText('Phone', phone);

      await submitDescription();

      expect(getSubmissions(server)).toMatchObject([{ contact: { phone } }]);
    },
  );
});

describe('the location switch', () => {
  it('sends the position while it is on', async () => {
    const { server } = await openCrimeForm();
    await toggleLocation();

    await submitDescription();

    expect(getSubmissions(server)).toMatchObject([{ lat: 44.7722, lon: 17.191 }]);
  });

  it('does not read the position while it is off', async () => {
    const { device } = await openCrimeForm();
    device.location.permission.status = 'granted';
    const getPosition = jest.spyOn(device.location, 'getPosition');

    await submitDescription();

    expect(getPosition).not.toHaveBeenCalled();
  });

  it('leaves the position in no request and no record once it is turned off', async () => {
    const { server, device } = await openCrimeForm();
    await toggleLocation();
    await toggleLocation();

    await submitDescription();

    const traces = [getSubmissions(server), server.requests, listStoredReports(device)];
    expect(JSON.stringify(traces)).not.toMatch(/44\.77|17\.191[,}]/);
  });

  it('drops a position that arrives after it was turned off', async () => {
    const { server, device } = await openCrimeForm();
    jest
      .spyOn(device.location, 'getPosition')
      .mockReturnValue(new Promise(resolve => setTimeout(() => resolve({ lat: 1, lon: 2 }), 5000)));
    await toggleLocation();
    await toggleLocation();
    await advanceTime(5000);

    await submitDescription();

    expect(getSubmissions(server)[0]).not.toHaveProperty('lat');
  });

  it('holds Submit while the position is being read', async () => {
    const { device } = await openCrimeForm();
    jest.spyOn(device.location, 'getPosition').mockReturnValue(new Promise(() => undefined));
    await toggleLocation();

    await submitDescription();

    expect(screen.getByText('Wait for the location, or turn it off.')).toBeOnTheScreen();
  });

  it('turns off and explains a denial', async () => {
    const { device } = await openCrimeForm();
    device.location.permission.answer = 'denied';

    await toggleLocation();

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText(/^Location access was not allowed/)).toBeOnTheScreen();
  });

  it('offers the settings when the permission is blocked', async () => {
    const { device } = await openCrimeForm();
    device.location.permission.status = 'blocked';
    await toggleLocation();

    await pressControl('Open settings');

    expect(device.links.openedUrls).toEqual(['app-settings:']);
  });

  it('explains an unavailable position', async () => {
    const { device } = await openCrimeForm();
    device.location.setPosition(null);

    await toggleLocation();

    expect(screen.getByText(/^Your location could not be found/)).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('opens the picker only on Add photo', async () => {
    const { device } = await openCrimeForm();

    await submitDescription();

    expect(device.photoPicker.requestedCounts).toEqual([]);
  });

  it('blocks the picker at three photos', async () => {
    const { device } = await openCrimeForm();
    await attachPhotos(device, 3);

    await pressControl('Add photo');

    expect(screen.getByText('Up to 3 photos.')).toBeOnTheScreen();
    expect(device.photoPicker.requestedCounts).toEqual([3]);
  });

  it('opens one picker on a double tap, and holds Submit until it closes', async () => {
    const { device } = await openCrimeForm();
    const pickPhotos = jest
      .spyOn(device.photoPicker, 'pickPhotos')
      .mockReturnValue(new Promise(() => undefined));
    await pressControl('Add photo');
    await pressControl('Add photo');

    await submitDescription();

    expect(pickPhotos).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Wait for the photos to be added.')).toBeOnTheScreen();
  });

  it('explains a photo over 10 MB', async () => {
    const { device } = await openCrimeForm();

    await attachPhotos(device, 1, 11_000_000);

    expect(screen.getByText('A photo over 10 MB was not added.')).toBeOnTheScreen();
  });

  it.each([
    ['denied', /^Access to photos was not allowed/],
    ['failed', /^The gallery did not open/],
  ])('explains a %s picker and still sends the report', async (outcome, expected) => {
    const { device, server } = await openCrimeForm();
    device.photoPicker.nextResult = { outcome };

    await pressControl('Add photo');
    expect(screen.getByText(expected)).toBeOnTheScreen();
    await submitDescription();

    expect(getSubmissions(server)).toHaveLength(1);
  });

  it('deletes the file of a removed photo', async () => {
    const { device } = await openCrimeForm();
    await attachPhotos(device, 2);

    await pressControl('Remove photo 1');

    expect([...device.photoStorage.files.keys()]).toEqual(['photo-2.jpg']);
  });

  it('sends both photos after the cache is purged and the app restarts', async () => {
    const environment = await openCrimeForm();
    const { device, server } = environment;
    await flushUpdates(() => device.network.setOnline(false));
    await attachPhotos(device, 2);
    await submitDescription();

    await relaunchApp(environment, () => {
      device.photoPicker.temporaryUris.clear();
      device.network.setOnline(true);
    });

    expect(getParts(server.getRequests('POST /reports')[0], 'photos')).toEqual([
      'photo-1.jpg',
      'photo-2.jpg',
    ]);
  });
});

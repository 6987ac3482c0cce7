import { screen } from '@testing-library/react-native';
import { buildUnit } from '../../test/builders/units';
import { createEnvironment, pressControl, renderApp, flushUpdates } from '../../test/renderApp';

it('drops the earlier position when no current one is available', async () => {
  const environment = createEnvironment();
  const { device, server } = environment;
  device.location.permission.status = 'granted';
  server.setReply('GET /units', { body: { items: [buildUnit({ type: 'directorate' })] } });
  await renderApp(environment);
  await pressControl('Units', 'tab');
  await flushUpdates(() => device.lifecycle.setForeground(false));
  device.location.setPosition(null);

  await flushUpdates(() => device.lifecycle.setForeground(true));

  expect(
    screen.getByRole('button', { name: 'Centar station, Trg slobode 4, Banja Luka' }),
  ).toBeOnTheScreen();
});

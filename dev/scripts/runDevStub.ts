import { startCameraServer } from '../stack/cameraServer';
import { checkNode } from '../stack/prerequisites';
import { startStubServer } from '../stub/stubServer';
import { appAddresses, appProcesses, runDevProcesses, sampleInputSummary } from './devProcesses';
import { checkPortsAreFree, PORTS } from './ports';
import { runScript } from './runScript';

runScript(async () => {
  checkNode();
  await checkPortsAreFree([PORTS.api, PORTS.metro, PORTS.camera, PORTS.preview]);
  const camera = await startCameraServer(PORTS.camera);
  const stub = await startStubServer(camera.url, PORTS.api);

  const faultsUrl = `${stub.url}/stub/faults`;
  await runDevProcesses(appProcesses, {
    Addresses: { ...appAddresses, 'Stub API': stub.url, 'Demo camera': camera.url },
    'Sample inputs': sampleInputSummary,
    'Stub controls (docs/development.md)': {
      'Add a fault': `curl ${faultsUrl} -d '{"path":"/v1/checks","status":429}'`,
      'Clear the faults': `curl -X DELETE ${faultsUrl}`,
    },
  });
});

import express from 'express';
import { renderCameraFrame } from '../illustrations/camera';
import { startHttpServer, type RunningServer } from './httpServer';

const FRAME_PATH = '/camera.jpg';

/** Stands in for the document office's camera. The returned `url` is that of the current frame. */
export async function startCameraServer(port?: number): Promise<RunningServer> {
  const app = express().get(FRAME_PATH, async (_request, response) => {
    const frame = await renderCameraFrame(new Date());
    response.set('Cache-Control', 'no-store').type('jpeg').send(frame);
  });
  const server = await startHttpServer(app, port);
  return { ...server, url: server.url + FRAME_PATH };
}

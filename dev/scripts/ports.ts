import { startHttpServer } from '../stack/httpServer';

export const PORTS = { api: 8080, metro: 8081, camera: 8082, preview: 5173, backOffice: 5174 };

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = await startHttpServer(() => undefined, port).catch((cause: unknown) => {
      const remedy = `stop the program that "lsof -i :${port}" names`;
      throw new Error(`Port ${port} is in use: ${remedy}, then try again.`, { cause });
    });
    await server.stop();
  }
}

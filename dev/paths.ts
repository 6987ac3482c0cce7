import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server');
export const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
export const DEFAULT_REGISTRY_PATH = path.join(
  SERVER_DIRECTORY,
  'internal/domain/default_registry.json',
);
export const ASSETS_DIRECTORY = path.join(__dirname, 'fixtures/assets');
export const DATASETS_DIRECTORY = path.join(__dirname, 'fixtures/datasets');

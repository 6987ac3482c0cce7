export { expect } from '@playwright/test';
export { sampleInputs } from '../../../dev/fixtures/sampleInputs';
export type { AppDriver } from './appDriver';
export type { BackOfficeDriver } from './backOfficeDriver';
export { serverTest as test } from './serverTest';
export { stubTest } from './stubTest';

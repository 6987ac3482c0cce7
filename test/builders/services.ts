import type { Schemas } from '../../src/api/types';
import { createEnvironment, type TestEnvironment } from '../renderApp';

const BASE_SERVICE = {
  group_id: 'citizen-services',
  description: null,
  icon: 'document-text',
  color: 'primary',
  layout: 'card',
  sort: 10,
  status: 'active',
  status_message: null,
  min_app_version: null,
  version: 1,
} as const;

/** Untyped, so that a test can give a service values that the contract does not have. */
type Overrides = Record<string, unknown>;

export function buildField(overrides: Overrides = {}) {
  return { name: 'note', type: 'text', label: 'Note', ...overrides };
}

export function buildPageService(overrides: Overrides = {}) {
  const service: Schemas['PageService'] = {
    ...BASE_SERVICE,
    id: 'accident-guide',
    kind: 'page',
    title: 'After a road accident',
    config: { body_html: '<p>Switch on your hazard lights.</p>' },
  };
  return { ...service, ...overrides };
}

export function buildSmsService(config: Overrides = {}, overrides: Overrides = {}) {
  const service: Schemas['SmsService'] = {
    ...BASE_SERVICE,
    id: 'fines',
    kind: 'sms',
    title: 'Fines and payments',
    config: {
      keyword: 'KAZNE',
      short_number: '091000100',
      param_hint: 'Violation number',
      param_regex: '[A-Z0-9]{6,20}',
      ...config,
    },
  };
  return { ...service, ...overrides };
}

export function buildLookupService(overrides: Overrides = {}) {
  const service: Schemas['LookupService'] = {
    ...BASE_SERVICE,
    id: 'document-ready',
    kind: 'lookup',
    title: 'Is my document ready?',
    config: {
      fields: [{ name: 'application', type: 'identifier', label: 'Application number' }],
      result_fields: [{ name: 'status', label: 'Status' }],
      not_found_text: 'No application has this number.',
    },
  };
  return { ...service, ...overrides };
}

export function buildFormService(fields: unknown[], overrides: Overrides = {}) {
  return {
    ...BASE_SERVICE,
    id: 'lost-document',
    kind: 'form',
    title: 'Report a lost document',
    config: { intro_text: 'Report the loss at once.', fields },
    ...overrides,
  };
}

export function buildGroup(services: unknown[], overrides: Overrides = {}) {
  return { id: 'citizen-services', title: 'Citizen services', services, ...overrides };
}

export function publishServices({ server }: TestEnvironment, ...services: unknown[]): void {
  server.setReply('GET /services', { body: { groups: [buildGroup(services)] } });
}

export function createEnvironmentWithServices(...services: unknown[]): TestEnvironment {
  const environment = createEnvironment();
  publishServices(environment, ...services);
  return environment;
}

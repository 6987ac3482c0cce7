import { readFileSync } from 'node:fs';
import type { Schemas } from '../../src/api/types';
import { services as demoServices } from '../fixtures/services';
import type { ServiceDefinition } from '../fixtures/services/types';
import { DEFAULT_REGISTRY_PATH } from '../paths';
import type { Unlocalized } from './localization';

const defaultRegistry = JSON.parse(readFileSync(DEFAULT_REGISTRY_PATH, 'utf8')) as {
  groups: Required<Schemas['ServiceGroupInput']>[];
  services: ServiceDefinition[];
};

export function compareSort(left: { sort?: number }, right: { sort?: number }): number {
  return (left.sort ?? 0) - (right.sort ?? 0);
}

export const services = [...defaultRegistry.services, ...demoServices].sort(compareSort);

export const registry: Unlocalized<Schemas['Registry']> = {
  groups: defaultRegistry.groups.toSorted(compareSort).map(({ id, title }) => ({
    id,
    title,
    services: services
      .filter(service => service.group_id === id)
      .map(service => ({
        description: null,
        status_message: null,
        min_app_version: null,
        ...service,
        status: 'active',
        version: 1,
      })),
  })),
};

export const smsServices: Unlocalized<Schemas['SmsServiceSummary']>[] = services
  .filter(service => service.kind === 'sms')
  .map(({ id, title, config }) => ({
    id,
    title,
    param_hint: null,
    param_regex: null,
    note_text: null,
    ...config,
  }));

import type { Schemas } from '../../../src/api/types';

type Role = Schemas['Role'];

export const INBOXES = ['triage', 'internal_affairs'] as const satisfies Role[];

/** Decides what the interface offers. The server checks every request itself. */
const ROLES_BY_RESOURCE = {
  reports: INBOXES,
  articles: ['editor'],
  'wanted-notices': ['editor'],
  faq: ['editor'],
  units: ['editor'],
  'media-contacts': ['editor'],
  'live-views': ['editor'],
  'emergency-numbers': ['editor'],
  services: ['editor'],
  'service-groups': ['editor'],
  datasets: ['admin'],
  accounts: ['admin'],
  'audit-events': ['admin'],
} satisfies Record<string, Role[]>;

export type ResourceName = keyof typeof ROLES_BY_RESOURCE;

export const RESOURCE_NAMES = Object.keys(ROLES_BY_RESOURCE) as ResourceName[];

export function canAccessResource(roles: Role[], resource: string): boolean {
  return Object.entries<Role[]>(ROLES_BY_RESOURCE).some(
    ([name, allowedRoles]) => name === resource && allowedRoles.some(role => roles.includes(role)),
  );
}

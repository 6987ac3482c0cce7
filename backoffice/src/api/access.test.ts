import { canAccessResource, RESOURCE_NAMES } from './access';

describe('canAccessResource', () => {
  it.each(['triage', 'internal_affairs'] as const)('gives %s the reports only', role => {
    expect(RESOURCE_NAMES.filter(name => canAccessResource([role], name))).toEqual(['reports']);
  });

  it('keeps editors and admins out of the reports', () => {
    expect(canAccessResource(['editor', 'admin'], 'reports')).toBe(false);
  });

  it('refuses an unknown resource', () => {
    expect(canAccessResource(['admin'], 'constructor')).toBe(false);
  });
});

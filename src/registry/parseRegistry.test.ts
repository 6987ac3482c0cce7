import fc from 'fast-check';
import {
  buildField,
  buildFormService,
  buildGroup,
  buildPageService,
  buildSmsService,
} from '../../test/builders/services';
import defaultRegistry from '../config/defaultRegistry.generated.json';
import { getDefaultGroups } from './defaultRegistry';
import { parseRegistry } from './parseRegistry';

const APP_VERSION = '1.0.0';

function parseServices(...services) {
  return parseRegistry([buildGroup(services)], APP_VERSION).flatMap(group => group.services);
}

const buildScreenService = config => buildPageService({ kind: 'screen', config });
const buildLinkService = url => buildPageService({ kind: 'link', config: { url } });

it.each([
  ['an unknown kind', buildPageService({ kind: 'payment' })],
  ['a kind named like an inherited property', buildPageService({ kind: 'constructor' })],
  ['an unknown status', buildPageService({ status: 'scheduled' })],
  ['a higher min_app_version', buildPageService({ min_app_version: '1.0.1' })],
  ['no config', buildPageService({ config: null })],
  ['an unknown screen', buildScreenService({ screen: 'payments' })],
  ['an unknown category', buildScreenService({ screen: 'articles', params: { category: 'x' } })],
  ['a link that is not HTTPS', buildLinkService('http://example.org')],
  ['an SMS pattern that does not compile', buildSmsService({ param_regex: '[A-' })],
  ['an SMS number with a query', buildSmsService({ short_number: '122?body=x' })],
  ['no fields', buildFormService([])],
  ['an unknown field type', buildFormService([buildField({ type: 'signature' })])],
  ['a field pattern that does not compile', buildFormService([buildField({ pattern: '(' })])],
  ['a pattern that escapes its anchors', buildFormService([buildField({ pattern: 'a)|(b' })])],
  ['a select without options', buildFormService([buildField({ type: 'select' })])],
  ['two fields with one name', buildFormService([buildField(), buildField()])],
  ['a field name that a form cannot hold', buildFormService([buildField({ name: 'prototype' })])],
])('marks only the service with %s as unsupported', (_name, service) => {
  const services = parseServices(service, buildSmsService());

  expect(services.map(({ kind }) => kind)).toEqual(['unsupported', 'sms']);
});

it('supports a service whose min_app_version is the version of the app', () => {
  expect(parseServices(buildPageService({ min_app_version: APP_VERSION }))).toMatchObject([
    { kind: 'page' },
  ]);
});

it('supports a service with properties that it does not know', () => {
  const service = buildFormService([buildField({ mask: '000' })], { badge: 'new' });

  expect(parseServices(service)).toMatchObject([{ kind: 'form' }]);
});

it('gives a default to each appearance property that it cannot read', () => {
  const service = buildPageService({ layout: 'banner', icon: 7, color: null, description: {} });

  expect(parseServices(service)).toMatchObject([
    { kind: 'page', layout: 'row', description: null },
  ]);
});

it('leaves out a service that has no title to show', () => {
  expect(parseServices(null, 'page', buildPageService({ title: ' ' }))).toEqual([]);
});

it('leaves out empty and malformed groups', () => {
  const groups = [null, buildGroup([]), buildGroup('none'), buildGroup([buildPageService()])];

  expect(parseRegistry(groups, APP_VERSION)).toHaveLength(1);
});

it('keeps a service whatever value replaces a property of its neighbor', () => {
  const neighbor = buildFormService([buildField()]);
  const property = fc.property(
    fc.constantFrom(...Object.keys(neighbor)),
    fc.jsonValue(),
    (name, value) =>
      parseServices({ ...neighbor, [name]: value }, buildSmsService()).at(-1).kind === 'sms',
  );

  fc.assert(property, { seed: 1 });
});

it('supports every service of the bundled registry', () => {
  const groups = parseRegistry(getDefaultGroups('english'), APP_VERSION);

  const kinds = groups.flatMap(group => group.services.map(service => service.kind));
  expect(kinds).toEqual(defaultRegistry.services.map(service => service.kind));
});

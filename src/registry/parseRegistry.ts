import * as v from 'valibot';
import { meetsMinimumVersion } from './appVersion';
import { SERVICE_KINDS, type KindName } from './kinds';
import type { Service, ServiceGroup, ServiceListing, ServiceOfKind } from './service';

const requiredText = v.pipe(v.string(), v.trim(), v.nonEmpty());
const optionalText = v.fallback(v.nullable(requiredText), null);

const groupSchema = v.object({ id: v.string(), title: v.string(), services: v.array(v.unknown()) });

/** Only an id and a title are needed to list a service; its appearance has defaults. */
const listingSchema = v.object({
  id: requiredText,
  title: requiredText,
  description: optionalText,
  icon: v.fallback(v.string(), ''),
  color: v.fallback(v.string(), ''),
  layout: v.fallback(v.picklist(['tile', 'card', 'row']), 'row'),
  status: optionalText,
  status_message: optionalText,
});

const behaviorSchema = v.object({
  kind: v.picklist(Object.keys(SERVICE_KINDS) as KindName[]),
  status: v.picklist(['active', 'paused']),
  min_app_version: v.nullish(v.string()),
  version: v.number(),
  config: v.unknown(),
});

function parseConfig<Kind extends KindName>(
  listing: ServiceListing,
  { kind, version, config }: { kind: Kind; version: number; config: unknown },
): ServiceOfKind<Kind> | undefined {
  const parsed = v.safeParse(SERVICE_KINDS[kind].configSchema, config);
  return parsed.success ? { ...listing, kind, version, config: parsed.output } : undefined;
}

function parseSupportedService(input: unknown, listing: ServiceListing, appVersion: string) {
  const { success, output: behavior } = v.safeParse(behaviorSchema, input);
  const isSupported =
    success &&
    (!behavior.min_app_version || meetsMinimumVersion(appVersion, behavior.min_app_version));
  return isSupported ? parseConfig(listing, behavior) : undefined;
}

function parseService(input: unknown, appVersion: string): Service | undefined {
  const parsed = v.safeParse(listingSchema, input);
  if (!parsed.success) {
    return undefined;
  }
  const { status, status_message: statusMessage, ...appearance } = parsed.output;
  const listing = { ...appearance, statusMessage, isPaused: status === 'paused' };
  return parseSupportedService(input, listing, appVersion) ?? { ...listing, kind: 'unsupported' };
}

/**
 * Reads the groups of `GET /services`, which a newer server may extend. It never throws: a service
 * that cannot be opened becomes `unsupported`, and one that cannot be listed is left out, as is a
 * group without services.
 */
export function parseRegistry(groups: unknown[], appVersion: string): ServiceGroup[] {
  return groups
    .filter(group => v.is(groupSchema, group))
    .map(({ id, title, services }) => ({
      id,
      title,
      services: services.flatMap(service => parseService(service, appVersion) ?? []),
    }))
    .filter(group => group.services.length > 0);
}

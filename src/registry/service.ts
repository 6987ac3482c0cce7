import type { Schemas } from '../api/types';
import { SERVICE_KINDS, type KindConfig, type KindName } from './kinds';
import type { ServiceRoute } from './kinds/serviceKind';

/** What Home shows of a service, whatever its kind. */
export interface ServiceListing {
  id: string;
  title: string;
  description: string | null;
  icon: string;
  color: string;
  layout: Schemas['ServiceLayout'];
  isPaused: boolean;
  statusMessage: string | null;
}

export type ServiceOfKind<Kind extends KindName> = {
  [Each in Kind]: ServiceListing & { kind: Each; version: number; config: KindConfig<Each> };
}[Kind];

/** `unsupported` is a service that this version of the app can list but not open. */
export type Service = ServiceOfKind<KindName> | (ServiceListing & { kind: 'unsupported' });

export interface ServiceGroup {
  id: string;
  title: string;
  services: Service[];
}

export function isOfKind<Kind extends KindName>(
  service: Service | undefined,
  kind: Kind,
): service is Service & ServiceOfKind<Kind> {
  return service?.kind === kind;
}

function getKindRoute<Kind extends KindName>(service: ServiceOfKind<Kind>): ServiceRoute {
  return SERVICE_KINDS[service.kind].getRoute(service);
}

export function isAvailable(service: Service): service is ServiceOfKind<KindName> {
  return service.kind !== 'unsupported' && !service.isPaused;
}

export function getServiceRoute(service: Service): ServiceRoute {
  return isAvailable(service)
    ? getKindRoute(service)
    : { name: 'ServiceUnavailable', params: { serviceId: service.id } };
}

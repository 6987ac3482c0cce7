import { isOfKind, type ServiceOfKind } from '../registry/service';
import { useRegistry } from './useRegistry';

/** The SMS services in Home's order, paused ones included. The bundled registry has none. */
export function useSmsServices(): ServiceOfKind<'sms'>[] {
  return useRegistry().services.filter(service => isOfKind(service, 'sms'));
}

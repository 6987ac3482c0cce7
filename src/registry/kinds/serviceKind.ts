import type * as v from 'valibot';
import type { StackParamList } from '../../navigation/types';

/** A screen of the root stack, with the parameters that it takes. */
export type ServiceRoute = {
  [Name in keyof StackParamList]: undefined extends StackParamList[Name]
    ? { name: Name; params?: StackParamList[Name] }
    : { name: Name; params: StackParamList[Name] };
}[keyof StackParamList];

export interface ServiceKind<Config> {
  /** A service whose `config` this refuses asks for a newer app. */
  configSchema: v.GenericSchema<unknown, Config>;
  getRoute: (service: { id: string; title: string; config: Config }) => ServiceRoute;
}

/** Infers `Config` from the kind's schema. */
export function defineKind<Config>(kind: ServiceKind<Config>): ServiceKind<Config> {
  return kind;
}

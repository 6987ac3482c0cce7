import type * as v from 'valibot';
import type { StackParamList, TabParamList } from '../../navigation/types';

type ParamList = StackParamList & TabParamList;

/** A stack screen or a tab, with the parameters that it takes. */
export type ServiceRoute = {
  [Name in keyof ParamList]: undefined extends ParamList[Name]
    ? { name: Name; params?: ParamList[Name] }
    : { name: Name; params: ParamList[Name] };
}[keyof ParamList];

export interface ServiceKind<Config> {
  /** A service whose `config` this refuses asks for a newer app. */
  configSchema: v.GenericSchema<unknown, Config>;
  getRoute: (service: { id: string; title: string; config: Config }) => ServiceRoute;
}

/** Infers `Config` from the kind's schema. */
export function defineKind<Config>(kind: ServiceKind<Config>): ServiceKind<Config> {
  return kind;
}

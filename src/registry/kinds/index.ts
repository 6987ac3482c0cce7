import type { Schemas } from '../../api/types';
import { formKind } from './form';
import { linkKind } from './link';
import { lookupKind } from './lookup';
import { pageKind } from './page';
import { screenKind } from './screen';
import type { ServiceKind } from './serviceKind';
import { smsKind } from './sms';

const kinds = {
  screen: screenKind,
  sms: smsKind,
  lookup: lookupKind,
  form: formKind,
  page: pageKind,
  link: linkKind,
};

/** The contract's kinds, so a kind added there does not compile without an entry above. */
export type KindName = Schemas['ServiceKind'];

export type KindConfig<Kind extends KindName> = Parameters<
  (typeof kinds)[Kind]['getRoute']
>[0]['config'];

export const SERVICE_KINDS: { [Kind in KindName]: ServiceKind<KindConfig<Kind>> } = kinds;

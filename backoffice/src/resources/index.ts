import type { ResourceProps } from 'react-admin';
import type { ResourceName } from '../api/access';
import type { IconName } from '../components/Icon';
import { t } from '../i18n';
import { accountPages } from './accounts';
import { articlePages } from './articles';
import { AuditLog } from './AuditLog';
import { DatasetsPage } from './datasets/DatasetsPage';
import { emergencyNumberPages } from './emergencyNumbers';
import { faqPages } from './faq';
import { liveViewPages } from './liveViews';
import { mediaContactPages } from './mediaContacts';
import { Inbox } from './reports/Inbox';
import { ReportPage } from './reports/ReportPage';
import { serviceGroupPages } from './serviceGroups';
import { servicePages } from './services';
import { unitPages } from './units';
import { wantedNoticePages } from './wantedNotices';

interface MenuSection {
  title: string;
  resources: { name: ResourceName; icon: IconName; pages: Omit<ResourceProps, 'name'> }[];
}

/** An account starts on the first resource that its roles allow. */
export const MENU_SECTIONS: MenuSection[] = [
  {
    title: t('layout.citizens'),
    resources: [
      { name: 'reports', icon: 'file-tray-full', pages: { list: Inbox, show: ReportPage } },
    ],
  },
  {
    title: t('layout.content'),
    resources: [
      { name: 'articles', icon: 'newspaper', pages: articlePages },
      { name: 'wanted-notices', icon: 'people', pages: wantedNoticePages },
      { name: 'faq', icon: 'help-circle', pages: faqPages },
      { name: 'units', icon: 'business', pages: unitPages },
      { name: 'media-contacts', icon: 'mic', pages: mediaContactPages },
      { name: 'live-views', icon: 'videocam', pages: liveViewPages },
      { name: 'emergency-numbers', icon: 'call', pages: emergencyNumberPages },
    ],
  },
  {
    title: t('layout.home_screen'),
    resources: [
      { name: 'services', icon: 'apps', pages: servicePages },
      { name: 'service-groups', icon: 'albums', pages: serviceGroupPages },
    ],
  },
  {
    title: t('layout.administration'),
    resources: [
      { name: 'datasets', icon: 'server', pages: { list: DatasetsPage } },
      { name: 'accounts', icon: 'key', pages: accountPages },
      { name: 'audit-events', icon: 'time', pages: { list: AuditLog } },
    ],
  },
];

export const RESOURCES = MENU_SECTIONS.flatMap(section => section.resources);

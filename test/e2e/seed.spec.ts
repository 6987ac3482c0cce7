import { articles } from '../../dev/fixtures/content';
import { reports } from '../../dev/fixtures/reports';
import { seedInstallation } from '../../dev/seed/seedInstallation';
import { expect, test } from './support';
import { getCameraUrl } from './support/runResources';

test('a repeated seed restores a missing record and duplicates nothing', async ({
  installation,
  staffApi,
}) => {
  test.slow();
  const api = await staffApi('all');
  await api.delete(`/articles/${articles[0]?.id}`);

  await seedInstallation(installation, getCameraUrl());

  expect((await api.get('/articles')).data.total).toBe(articles.length);
  expect((await api.get('/reports')).data.total).toBe(reports.length);
});

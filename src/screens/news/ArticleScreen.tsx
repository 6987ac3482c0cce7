import { useTranslation } from 'react-i18next';
import type { Article } from '../../api/articles';
import { HtmlView } from '../../components/HtmlView';
import { IconButton } from '../../components/IconButton';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useArticle } from '../../hooks/useArticle';
import { useAuthorityName } from '../../hooks/useAuthorityName';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDevice, useOverlay } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../../navigation/types';
import { extractPlainText } from '../../utils/html';
import { ArticleSkeleton } from './ArticleSkeletons';
import { buildArticleHtml } from './buildArticleHtml';

/** An article has no web address, so its text is shared, signed by the authority. */
function ShareButton({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { share, platform } = useDevice();
  const { formatDate } = useDateFormatter();
  const authorityName = useAuthorityName();
  const showToast = useOverlay(overlay => overlay.showToast);

  function shareArticle() {
    const signature = `${authorityName}, ${formatDate(article.published_at)}`;
    const message = [article.title, extractPlainText(article.body_html), signature].join('\n\n');
    share
      .shareText({ title: article.title, message })
      .catch(() => showToast({ text: t('news.shareFailed'), isError: true }));
  }

  const icon = platform === 'ios' ? 'share-outline' : 'share-social-outline';
  return <IconButton icon={icon} label={t('news.share')} onPress={shareArticle} />;
}

function ArticleBody({ article }: { article: Article }) {
  const { t } = useTranslation();
  const { formatLongDate, formatTime } = useDateFormatter();
  const html = buildArticleHtml(article, {
    category: t(`news.category_${article.category}`),
    date: `${formatLongDate(article.published_at)} · ${formatTime(article.published_at)}`,
    attachments: t('news.attachments'),
  });
  return <HtmlView html={html} label={article.title} />;
}

export function ArticleScreen({ navigation, route }: StackScreenProps<'Article'>) {
  const { t } = useTranslation();
  const query = useArticle(route.params.articleId);
  return (
    <Screen
      title={t('news.article')}
      headerAction={query.data && <ShareButton article={query.data} />}
    >
      <QueryContent
        query={query}
        skeleton={<ArticleSkeleton />}
        getEmptyState={article =>
          article === null && {
            icon: 'newspaper',
            title: t('common.notFoundTitle'),
            explanation: t('common.notFoundHint'),
            action: {
              label: t('news.browse'),
              onPress: () => navigation.navigate('Tabs', { screen: 'News' }, { pop: true }),
            },
          }
        }
      >
        {article => article && <ArticleBody key={article.id} article={article} />}
      </QueryContent>
    </Screen>
  );
}

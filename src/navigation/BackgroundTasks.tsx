import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useArticleNotifications } from '../hooks/useArticleNotifications';
import { useEmergencyNumbers } from '../hooks/useEmergencyNumbers';
import { useFaq } from '../hooks/useFaq';
import { useUnits } from '../hooks/useUnits';
import { useWantedNotices } from '../hooks/useWantedNotices';

/**
 * Work that belongs to no screen. It is mounted once navigation is ready, so that the tap which
 * launched the app can open its article.
 */
export function BackgroundTasks() {
  const navigation = useNavigation();
  useArticleNotifications(
    useCallback(articleId => navigation.navigate('Article', { articleId }), [navigation]),
  );

  // An observed query refreshes at launch, foreground and reconnect once it is stale.
  useEmergencyNumbers();
  useFaq();
  useUnits();
  useWantedNotices();
  return null;
}

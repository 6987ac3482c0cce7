import { useAuthorityName } from '../hooks/useAuthorityName';
import { AppText } from './AppText';

/** Signs a result or a confirmation. */
export function AuthorityName() {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {useAuthorityName()}
    </AppText>
  );
}

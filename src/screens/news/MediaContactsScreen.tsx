import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MediaContact } from '../../api/mediaContacts';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SkeletonRows } from '../../components/Skeleton';
import { Touchable } from '../../components/Touchable';
import { useLinks } from '../../hooks/useLinks';
import { useMediaContacts } from '../../hooks/useMediaContacts';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { spacing } from '../../theme';
import { spellOut } from '../../utils/text';

interface ContactRowProps {
  icon: IconName;
  text: string;
  label: string;
  onPress: () => void;
}

function ContactRow({ icon, text, label, onPress }: ContactRowProps) {
  const isLargeText = useIsLargeText();
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {!isLargeText && <Icon name={icon} size={20} color="primary" />}
      <AppText variant="bodyMedium" color="primary" style={styles.rowText}>
        {text}
      </AppText>
    </Touchable>
  );
}

function ContactCard({ contact }: { contact: MediaContact }) {
  const { role, person_title, phone, email } = contact;
  const { t } = useTranslation();
  const { dialNumber, composeEmail } = useLinks();
  return (
    <RowCard>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading">
          {role}
        </AppText>
        {!!person_title && <AppText color="textSecondary">{person_title}</AppText>}
      </View>
      {!!phone && (
        <ContactRow
          icon="call"
          text={phone}
          label={t('news.callContact', { role, number: spellOut(phone) })}
          onPress={() => dialNumber(phone)}
        />
      )}
      {!!email && (
        <ContactRow
          icon="mail"
          // The zero-width space lets a long address wrap at the @ instead of inside a word.
          text={email.replace('@', '\u200b@')}
          label={t('news.mailContact', { role, email })}
          onPress={() => composeEmail(email)}
        />
      )}
    </RowCard>
  );
}

export function MediaContactsScreen() {
  const { t } = useTranslation();
  const query = useMediaContacts();
  const pullToRefresh = usePullToRefresh(query.refetch);
  return (
    <Screen title={t('news.mediaContacts')}>
      <QueryContent
        query={query}
        skeleton={[0, 1, 2].map(index => (
          <SkeletonRows key={index} rowCount={2} />
        ))}
        getEmptyState={({ items }) =>
          items.length === 0 && {
            icon: 'at',
            title: t('news.noContacts'),
            explanation: t('common.checkLater'),
            isRefreshable: true,
          }
        }
      >
        {({ items }) => (
          <ScreenScrollView pullToRefresh={pullToRefresh}>
            {items.map(contact => (
              <ContactCard key={contact.id} contact={contact} />
            ))}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + 2,
  },
  rowText: { flex: 1 },
});

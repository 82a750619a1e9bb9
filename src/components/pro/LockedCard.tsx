import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusView } from 'components/feedback/StatusView';
import { Card } from 'components/ui/Card';
import type { Limit } from 'domain/tiers/limits';
import { spacing } from 'theme';

import { describeLimit } from './describeLimit';

/** The Pro prompt as a card, which stands where the locked content would be. */
export function LockedCard({ limit }: { limit: Limit }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <StatusView
        {...describeLimit(limit, t)}
        kind='empty'
        icon='lock-closed'
        action={{
          label: t('pro.seePlans'),
          onPress: () => navigation.navigate('Upgrade'),
        }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.sm },
});

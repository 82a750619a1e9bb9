import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { StatusView } from 'components/feedback/StatusView';
import { PageBody } from 'components/layout/PageBody';
import { useHistoryRecovery } from 'hooks/library/useHistoryRecovery';
import type {
  HistoryState,
  HistoryStatus,
} from 'hooks/library/useHistoryStatus';

const STATUS_ICONS = {
  unreadable: 'key-outline',
  newerVersion: 'arrow-up-circle-outline',
  failed: 'lock-closed-outline',
} as const;

interface Props {
  status: Exclude<HistoryStatus, 'ready'>;
  refreshStatus: HistoryState['refreshStatus'];
}

export function UnreadableHistoryScreen({
  status,
  refreshStatus,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { retryOpening, replaceHistory } = useHistoryRecovery(refreshStatus);
  return (
    <SafeAreaView edges={['top']} style={styles.screen}>
      <PageBody>
        <StatusView
          kind='error'
          icon={STATUS_ICONS[status]}
          title={t(`library.history.${status}.title`)}
          message={t(`library.history.${status}.message`)}
          action={{ label: t('common.retry'), onPress: retryOpening }}
          secondaryAction={
            status === 'unreadable'
              ? {
                  label: t('library.history.startAfresh'),
                  onPress: replaceHistory,
                }
              : undefined
          }
        />
      </PageBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

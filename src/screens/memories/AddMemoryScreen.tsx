import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from 'components/feedback/StatusView';
import { Page } from 'components/layout/Page';
import { MemoryChoices } from 'components/memories/MemoryChoices';
import { AppText } from 'components/ui/AppText';
import { Banner } from 'components/ui/Banner';
import { Button } from 'components/ui/Button';
import { TextField } from 'components/ui/TextField';
import {
  MAX_MEMORY_TEXT_LENGTH,
  type PickedMedia,
} from 'domain/memories/memory';
import { TIER_LIMITS } from 'domain/tiers/limits';
import { useUnitFormatter } from 'hooks/common/useUnitFormatter';
import { joinFacts } from 'hooks/drives/useDriveText';
import { useAddMemory } from 'hooks/memories/useAddMemory';
import type { StackScreenProps } from 'navigators/routeParams';

export function AddMemoryScreen({
  route,
}: StackScreenProps<'AddMemory'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const { pin } = route.params;
  const {
    noteText,
    unsavedMedia,
    problem,
    remainingCount,
    isSaving,
    changeNote,
    pickMedia,
    saveMemory,
    openSystemSettings,
  } = useAddMemory(pin, route.params.unsavedMedia ?? null);

  const pinText = t('memories.add.position', {
    distance: formatDistance(pin.distanceM, 1).text,
  });
  const quotaText = t('memories.add.remaining', {
    remaining: remainingCount,
    limit: TIER_LIMITS.free.memories,
  });

  function renderUnsavedMedia(media: PickedMedia): ReactElement {
    if (isSaving)
      return <StatusView kind='loading' title={t('memories.add.saving')} />;
    return (
      <StatusView
        kind='error'
        title={t('memories.add.unsavedTitle', {
          kind: t(`memories.kinds.${media.kind}`),
        })}
        message={t(
          problem === 'limitReached'
            ? 'memories.add.unsavedLimitMessage'
            : 'memories.add.unsavedMessage',
        )}
        action={{ label: t('common.retry'), onPress: () => saveMemory(media) }}
      />
    );
  }

  function renderChoicesOrNote(): ReactElement {
    if (noteText === null) {
      return (
        <MemoryChoices
          onPickMedia={pickMedia}
          onWriteNote={() => changeNote('')}
          onQuickNote={(text) => saveMemory({ kind: 'note', text })}
        />
      );
    }
    return (
      <TextField
        label={t('memories.kinds.note')}
        placeholder={t('memories.add.notePlaceholder')}
        value={noteText}
        error={
          problem === 'textRequired' ? t('common.textRequired') : undefined
        }
        maxLength={MAX_MEMORY_TEXT_LENGTH}
        multiline
        autoFocus
        onChangeText={changeNote}
      />
    );
  }

  return (
    <Page
      navigationKind='back'
      barTitle={t('memories.add.title')}
      footer={
        noteText !== null && (
          <Button
            label={t('memories.add.saveNote')}
            isLarge
            isBusy={isSaving}
            onPress={() => saveMemory({ kind: 'note', text: noteText })}
          />
        )
      }
    >
      <AppText variant='label' color='textSecondary'>
        {remainingCount === Infinity ? pinText : joinFacts(pinText, quotaText)}
      </AppText>
      {problem === 'denied' && (
        <Banner
          tone='warning'
          icon='camera-outline'
          title={t('memories.add.deniedTitle')}
          message={t('memories.add.deniedMessage')}
          action={{
            label: t('common.openSettings'),
            onPress: openSystemSettings,
          }}
        />
      )}
      {problem === 'pickFailed' && (
        <Banner
          tone='error'
          icon='alert-circle-outline'
          title={t('memories.add.pickFailedTitle')}
          message={t('memories.add.pickFailedMessage')}
        />
      )}
      {problem === 'saveFailed' && !unsavedMedia && (
        <Banner
          tone='error'
          icon='alert-circle-outline'
          title={t('common.saveFailed')}
        />
      )}
      {unsavedMedia ? renderUnsavedMedia(unsavedMedia) : renderChoicesOrNote()}
    </Page>
  );
}

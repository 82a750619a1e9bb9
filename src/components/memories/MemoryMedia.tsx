import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusView } from 'components/feedback/StatusView';
import { useServices } from 'hooks/common/useServices';
import type { ResolvedMemory } from 'store/queries/memoryQueries';

import { ZoomablePhoto } from './ZoomablePhoto';

/** Fills its parent with a photo or video, or says that the file is missing or damaged. */
export function MemoryMedia({
  memory,
}: {
  memory: ResolvedMemory;
}): ReactElement | null {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (!memory.uri || hasFailed) {
    return (
      <StatusView
        kind='error'
        icon='image-outline'
        title={t('memories.viewer.fileMissingTitle')}
        message={t('memories.viewer.fileMissingMessage')}
      />
    );
  }
  const mediaProps = {
    uri: memory.uri,
    accessibilityLabel: t(`memories.kinds.${memory.kind}`),
    onError: () => setHasFailed(true),
  };
  if (memory.kind !== 'video') return <ZoomablePhoto {...mediaProps} />;
  // A video must not play on below another screen.
  return isFocused ? <VideoPlayer {...mediaProps} /> : null;
}

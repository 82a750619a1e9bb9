import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from 'services/interfaces/videoPlayer';

export function DeviceVideoPlayer({
  uri,
  accessibilityLabel,
  onError,
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(uri, (newPlayer) => newPlayer.play());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return (
    <VideoView
      player={player}
      accessibilityLabel={accessibilityLabel}
      contentFit='contain'
      nativeControls
      style={StyleSheet.absoluteFill}
    />
  );
}

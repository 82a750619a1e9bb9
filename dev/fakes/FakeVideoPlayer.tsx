import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { VideoPlayerProps } from 'services/interfaces/videoPlayer';

/** Lists the URI that it would play. */
export function FakeVideoPlayer({
  uri,
  accessibilityLabel,
}: VideoPlayerProps): ReactElement {
  return (
    <View accessibilityLabel={accessibilityLabel}>
      <Text>{uri}</Text>
    </View>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PathThumbnail } from 'components/map/PathThumbnail';
import { AppText } from 'components/ui/AppText';
import type { EncodedPath } from 'domain/geometry/polyline';
import { spacing } from 'theme';

interface Props {
  thumbnail: EncodedPath;
  name: string;
  caption?: string;
  figures: string;
}

export function RouteThumbnailRow({
  thumbnail,
  name,
  caption,
  figures,
}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <PathThumbnail path={thumbnail} />
      <View style={styles.text}>
        <AppText variant='title' numberOfLines={2}>
          {name}
        </AppText>
        {caption && (
          <AppText variant='caption' color='textSecondary'>
            {caption}
          </AppText>
        )}
        <AppText variant='label' style={styles.figures}>
          {figures}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  figures: { marginTop: spacing.xs },
});

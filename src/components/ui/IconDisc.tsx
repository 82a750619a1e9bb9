import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, TONES, type Tone } from 'theme';

import { Icon, type IconGlyph } from './Icon';

interface Props {
  icon: IconGlyph;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'primary',
  size = 34,
}: Props): ReactElement {
  const { content, container } = TONES[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[container] },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

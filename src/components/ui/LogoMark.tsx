import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from 'theme';
import { LOGO } from 'theme/logo';

export function LogoMark({ size }: { size: number }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}
      aria-hidden
    >
      <Rect
        width={LOGO.size}
        height={LOGO.size}
        rx={LOGO.cornerRadius}
        fill={colors.primaryContainer}
      />
      <Path
        d={LOGO.roadPath}
        fill='none'
        stroke={colors.primary}
        strokeWidth={LOGO.roadWidth}
        strokeLinecap='round'
      />
      <Circle {...LOGO.sun} fill={colors.warning} />
    </Svg>
  );
}

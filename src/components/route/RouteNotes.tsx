import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon, type IconGlyph } from 'components/ui/Icon';
import { isGeneratedSource } from 'domain/routes/isGeneratedSource';
import type { Route } from 'domain/routes/route';
import { spacing } from 'theme';

interface Props {
  route: Route;
  isBumpLookupPending: boolean;
}

function describeBumps(
  { route, isBumpLookupPending }: Props,
  t: TFunction,
): string {
  if (route.bumps) return t('preview.bumps', { count: route.bumps.length });
  return isBumpLookupPending
    ? t('preview.bumpsPending')
    : t('preview.bumpsUnavailable');
}

function Note({ icon, text }: { icon: IconGlyph; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={icon} size={icon === 'ellipse' ? 9 : 14} />
      </View>
      <AppText
        variant='caption'
        color='textSecondary'
        style={styles.text}
        aria-live='polite'
      >
        {text}
      </AppText>
    </View>
  );
}

/** What is known about a planned route's bumps and viewpoints. An imported line has neither. */
export function RouteNotes(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const { source, scenic, viewpointNames } = props.route;
  if (!isGeneratedSource(source)) return null;
  const viewpoints =
    viewpointNames.length > 0
      ? t('preview.viewpoints', { names: viewpointNames.join(', ') })
      : t('preview.noViewpoints');
  return (
    <View style={styles.notes}>
      <Note icon='ellipse' text={describeBumps(props, t)} />
      {scenic && <Note icon='telescope-outline' text={viewpoints} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
  note: { flexDirection: 'row', gap: 6 },
  icon: {
    width: 14,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});

import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';

import { pageContentStyle } from 'components/layout/PageBody';
import { Chip } from 'components/ui/Chip';
import { GroupLabel } from 'components/ui/GroupLabel';
import type { Road } from 'domain/roads/road';
import type { PackSection } from 'hooks/roadBook/useRoadBookScreen';
import { spacing } from 'theme';

import { RoadRow } from './RoadRow';

/** A pack is the current one once its heading is this near the top of the list. */
const CURRENT_PACK_OFFSET = 80;

interface Props {
  sections: PackSection[];
  onRoadPress: (road: Road) => void;
}

/**
 * The packs as sections, below shortcuts that scroll to them. Sixty rows need no virtual list, and
 * measured sections make the shortcuts exact at any text size.
 */
export function PackList({ sections, onRoadPress }: Props): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<ScrollView>(null);
  const shortcutsRef = useRef<ScrollView>(null);
  const sectionHeights = useRef<Record<string, number>>({});
  const shortcutOffsets = useRef<Record<string, number>>({});
  const [currentPackId, setCurrentPackId] = useState(sections[0].pack.id);

  function getSectionTop(index: number): number {
    return sections
      .slice(0, index)
      .reduce(
        (top, { pack }) => top + sectionHeights.current[pack.id] + spacing.md,
        0,
      );
  }

  function followScroll({ contentOffset }: NativeScrollEvent): void {
    const { pack } =
      sections.findLast(
        (_section, index) =>
          getSectionTop(index) <= contentOffset.y + CURRENT_PACK_OFFSET,
      ) ?? sections[0];
    if (pack.id === currentPackId) return;
    setCurrentPackId(pack.id);
    shortcutsRef.current?.scrollTo({
      x: shortcutOffsets.current[pack.id] - spacing.xxxl,
    });
  }

  return (
    <>
      <ScrollView
        ref={shortcutsRef}
        horizontal
        role='tablist'
        aria-label={t('roadBook.packs')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps='handled'
        style={styles.shortcutBar}
        contentContainerStyle={styles.shortcuts}
      >
        {sections.map(({ pack }, index) => (
          <View
            key={pack.id}
            onLayout={({ nativeEvent }) =>
              (shortcutOffsets.current[pack.id] = nativeEvent.layout.x)
            }
          >
            <Chip
              role='tab'
              label={pack.name}
              isSelected={pack.id === currentPackId}
              onPress={() =>
                listRef.current?.scrollTo({ y: getSectionTop(index) })
              }
            />
          </View>
        ))}
      </ScrollView>
      <ScrollView
        ref={listRef}
        contentContainerStyle={pageContentStyle}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
      >
        {sections.map(({ pack, roads }) => (
          <View
            key={pack.id}
            style={styles.section}
            onLayout={({ nativeEvent }) =>
              (sectionHeights.current[pack.id] = nativeEvent.layout.height)
            }
          >
            <GroupLabel
              title={pack.name}
              detail={t('roadBook.roadCount', { count: roads.length })}
            />
            {roads.map((road) => (
              <RoadRow key={road.id} road={road} onPress={onRoadPress} />
            ))}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  shortcutBar: { flexGrow: 0, flexShrink: 0 },
  shortcuts: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  section: { gap: spacing.md },
});

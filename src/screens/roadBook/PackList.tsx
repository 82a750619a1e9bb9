import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  ScrollView,
  StyleSheet,
  View,
  type ViewToken,
} from 'react-native';

import { Chip } from 'components/ui/Chip';
import { GroupLabel } from 'components/ui/GroupLabel';
import type { Road } from 'domain/roads/road';
import type { PackSection } from 'hooks/roadBook/useRoadBookScreen';
import { spacing } from 'theme';

import { RoadRow } from './RoadRow';

const VIEWABILITY = { viewAreaCoveragePercentThreshold: 30 };

interface Props {
  sections: PackSection[];
  onRoadPress: (road: Road) => void;
}

/** The packs as sections, below shortcuts that scroll to them. A whole pack is one list item, so a shortcut needs no row heights. */
export function PackList({ sections, onRoadPress }: Props): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlatList<PackSection>>(null);
  const shortcutsRef = useRef<ScrollView>(null);
  const shortcutOffsets = useRef<number[]>([]);
  const [currentIndex, setCurrentIndex] = useState(0);
  // FlatList requires this function to keep its identity.
  const [followViewablePack] = useState(
    () =>
      ({ viewableItems }: { viewableItems: ViewToken[] }) => {
        if (viewableItems.length > 0)
          setCurrentIndex(viewableItems[0].index ?? 0);
      },
  );

  useEffect(() => {
    shortcutsRef.current?.scrollTo({
      x: (shortcutOffsets.current[currentIndex] ?? 0) - spacing.xxxl,
    });
  }, [currentIndex]);

  function showPack(index: number): void {
    setCurrentIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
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
              (shortcutOffsets.current[index] = nativeEvent.layout.x)
            }
          >
            <Chip
              role='tab'
              label={pack.name}
              isSelected={index === currentIndex}
              onPress={() => showPack(index)}
            />
          </View>
        ))}
      </ScrollView>
      <FlatList
        ref={listRef}
        data={sections}
        keyExtractor={({ pack }) => pack.id}
        initialNumToRender={1}
        // Large enough to keep every pack mounted once the first has been drawn.
        windowSize={101}
        keyboardShouldPersistTaps='handled'
        keyboardDismissMode='on-drag'
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={followViewablePack}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({
            offset: index * averageItemLength,
            animated: false,
          })
        }
        renderItem={({ item: { pack, roads } }) => (
          <View style={styles.section}>
            <GroupLabel
              title={pack.name}
              detail={t('roadBook.roadCount', { count: roads.length })}
            />
            {roads.map((road) => (
              <RoadRow key={road.id} road={road} onPress={onRoadPress} />
            ))}
          </View>
        )}
      />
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
  section: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

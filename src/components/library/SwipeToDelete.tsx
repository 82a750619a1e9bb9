import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { colors, radius, spacing } from 'theme';

const DELETE_THRESHOLD = 110;

/** Wider than any phone, which leaves swipes to the right to the drawer. */
const RIGHT_SWIPE_OFFSET = 10_000;

interface Props {
  /** Resolves with false when the row stays; it then slides back. */
  onDelete: () => Promise<boolean>;
  /** The end of a swipe can also arrive as a press, which the row must ignore while `isSwiping`. */
  children: (isSwiping: boolean) => ReactNode;
}

function DeleteBackground(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.background}>
      <Icon name='trash-outline' color='error' />
      <AppText variant='label' color='error'>
        {t('common.delete')}
      </AppText>
    </View>
  );
}

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function deleteRow(): Promise<void> {
    if (!(await onDelete())) swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DELETE_THRESHOLD}
      dragOffsetFromLeftEdge={RIGHT_SWIPE_OFFSET}
      overshootRight={false}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={deleteRow}
      onSwipeableClose={() => setIsSwiping(false)}
      containerStyle={styles.container}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radius.lg },
  background: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.xl,
    backgroundColor: colors.errorContainer,
  },
});

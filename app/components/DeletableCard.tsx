import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Icon} from './Icon';
import {cardShape, ListCard} from './ListCard';
import {space, themed} from './theme';

interface Props {
  title: string;
  detail: string;
  onPress: () => void;
  onDelete: () => void;
}

/** A finger that goes this far left is swiping; up or down, it is scrolling. */
const SLOP = 12;
const DELETE_DISTANCE = 96;

/** A list row that a swipe to the left, or a screen reader's action, deletes. */
export function DeletableCard({
  title,
  detail,
  onPress,
  onDelete,
}: Props): ReactElement {
  const {t} = useTranslation('content');
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [moved, setMoved] = useState(false);
  // A browser still sends a click when a drag ends on the row.
  const swiping = useRef(false);

  const pan = usePanGesture({
    testID: `swipe ${title}`,
    activeOffsetX: -SLOP,
    failOffsetY: [-SLOP, SLOP],
    onActivate() {
      swiping.current = true;
      setMoved(true);
    },
    onUpdate: ({translationX}) => offset.setValue(Math.min(0, translationX)),
    onDeactivate({translationX, canceled}) {
      if (!canceled && translationX <= -DELETE_DISTANCE) {
        onDelete();
      }
      Animated.timing(offset, {
        toValue: 0,
        duration: 150,
        useNativeDriver: false,
      }).start(({finished}) => {
        if (finished) {
          swiping.current = false;
          setMoved(false);
        }
      });
    },
  });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false}>
        {moved && (
          <View style={[StyleSheet.absoluteFill, styles.behind]}>
            <Icon name="trash-can-outline" color="onSolid" size={28} />
          </View>
        )}
        <Animated.View style={{transform: [{translateX: offset}]}}>
          <ListCard
            title={title}
            detail={detail}
            onPress={() => swiping.current || onPress()}
            accessibilityActions={[{name: 'delete', label: t('saved.delete')}]}
            onAccessibilityAction={({nativeEvent}) =>
              nativeEvent.actionName === 'delete' && onDelete()
            }
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    behind: {
      ...cardShape,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: space.lg,
      backgroundColor: colors.red,
    },
  }),
);

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconAction} from './IconAction';
import {space, themed, TOUCH_SIZE} from './theme';

interface Props {
  index: number;
  total: number;
  onTurn: (index: number) => void;
}

/** The pager's place, between two arrows for those who cannot swipe. */
export function PageDots({index, total, onTurn}: Props): ReactElement {
  const {t} = useTranslation('content');
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.arrow}>
        {index > 0 && (
          <IconAction
            icon="chevron-left"
            label={t('tips.previous')}
            onPress={() => onTurn(index - 1)}
          />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('tips.position', {position: index + 1, total})}
        style={styles.dots}>
        {Array.from({length: total}, (_, dot) => (
          <View
            key={dot}
            testID={dot === index ? 'current-dot' : 'dot'}
            style={[styles.dot, dot === index && styles.current]}
          />
        ))}
      </View>
      <View style={styles.arrow}>
        {index < total - 1 && (
          <IconAction
            icon="chevron-right"
            label={t('tips.next')}
            onPress={() => onTurn(index + 1)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: space.sm,
    },
    arrow: {width: TOUCH_SIZE, height: TOUCH_SIZE},
    dots: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: space.sm,
    },
    dot: {
      width: 8,
      height: 8,
      borderRadius: 4,
      backgroundColor: colors.softIndigo,
    },
    current: {width: 24, backgroundColor: colors.accent},
  }),
);

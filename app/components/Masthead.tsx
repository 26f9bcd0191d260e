import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {monthText} from '../services/marketWording';
import {AppText} from './AppText';
import {space, themed} from './theme';

interface Props {
  path: string;
  dataDate: string | undefined;
}

export const Masthead = memo(({path, dataDate}: Props): ReactElement => {
  const {t} = useTranslation('market');
  const styles = useStyles();
  return (
    <View style={styles.masthead}>
      <View style={styles.dateline}>
        <AppText variant="smallStrong" color="accent" style={styles.part}>
          {t('report.masthead')}
        </AppText>
        {dataDate ? (
          <AppText variant="small" color="muted" style={styles.part}>
            {t('report.dataOf', {date: monthText(t, dataDate)})}
          </AppText>
        ) : null}
      </View>
      <AppText variant="title" role="heading">
        {path}
      </AppText>
    </View>
  );
});

const useStyles = themed(colors =>
  StyleSheet.create({
    masthead: {
      gap: space.sm,
      paddingTop: space.sm,
      borderTopWidth: 3,
      borderColor: colors.text,
    },
    dateline: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: space.sm,
    },
    part: {flexShrink: 1},
  }),
);

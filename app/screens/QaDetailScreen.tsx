import type {QaEntry} from '@sba/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../components/AppText';
import {Callout} from '../components/Callout';
import {ContentDetail} from '../components/ContentDetail';
import {Page} from '../components/Page';
import {space, themed} from '../components/theme';
import type {ScreenProps} from '../models/Routes';

export function QaDetailScreen({route}: ScreenProps<'QaDetail'>): ReactElement {
  return (
    <ContentDetail type="qa" id={route.params.qaId}>
      {entry => <Answer entry={entry} />}
    </ContentDetail>
  );
}

function Answer({entry}: {entry: QaEntry}): ReactElement {
  const {t} = useTranslation('content');
  const styles = useStyles();
  const basis = [
    entry.source && t('qa.source', {source: entry.source}),
    entry.asOf && t('qa.asOf', {date: entry.asOf}),
  ].filter(Boolean);
  return (
    <>
      <Page>
        <View>
          <AppText variant="smallStrong" color="accent">
            {t(`qa.categories.${entry.category}`)}
          </AppText>
          <AppText role="heading" variant="title">
            {entry.question}
          </AppText>
        </View>
        <View role="list" style={styles.lines}>
          {entry.lines.map((line, index) => (
            <View key={index} accessible role="listitem" style={styles.line}>
              <AppText variant="strong" color="accent">
                {index + 1}
              </AppText>
              <AppText style={styles.lineText}>{line}</AppText>
            </View>
          ))}
        </View>
        <Callout
          tone="warning"
          title={t('qa.cautions')}
          text={entry.cautions}
        />
        {basis.length > 0 && (
          <AppText variant="small" color="muted">
            {basis.join('\n')}
          </AppText>
        )}
      </Page>
      <AppText variant="small" color="muted" style={styles.footer}>
        {t('qa.footer')}
      </AppText>
    </>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    lines: {gap: space.sm},
    line: {
      flexDirection: 'row',
      gap: 12,
      padding: 12,
      borderRadius: space.xs,
      backgroundColor: colors.fill,
    },
    lineText: {flex: 1},
    footer: {
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      textAlign: 'center',
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.line,
    },
  }),
);

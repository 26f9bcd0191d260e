import {useNavigation} from '@react-navigation/native';
import {koreanDate} from '@sba/core';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {Bookmark} from '../models/Bookmark';
import type {CalcRecord} from '../models/CalcRecord';
import type {SavedRegion} from '../models/SavedRegion';
import {bookmarks} from '../redux/slices/bookmarks';
import {calcRecords} from '../redux/slices/calcRecords';
import {savedRegions} from '../redux/slices/savedRegions';
import {useDelete} from '../redux/useDelete';
import {calcSummary} from '../services/calcWording';
import type {RenderRow} from './CardList';
import {DeletableCard} from './DeletableCard';

export type SavedItem = SavedRegion | CalcRecord | Bookmark;

/** Draws any of the user's records as a row that reopens or deletes it. */
export function useSavedRow(): RenderRow<SavedItem> {
  const {t} = useTranslation('content');
  const {t: calculators} = useTranslation('calculators');
  const navigation = useNavigation();
  const deleteRecord = useDelete();

  return useCallback(
    item => {
      function savedOn(time: string): string {
        const moment = Date.parse(time);
        return Number.isNaN(moment)
          ? ''
          : t('saved.savedOn', {date: koreanDate(moment)});
      }
      if ('targetType' in item) {
        const {targetType, targetId} = item;
        return (
          <DeletableCard
            title={item.title}
            detail={t(
              item.gone ? 'gone.title' : `bookmark.kinds.${targetType}`,
            )}
            onPress={() =>
              targetType === 'tip'
                ? navigation.navigate('CardViewer', {tipId: targetId})
                : navigation.navigate('QaDetail', {qaId: targetId})
            }
            onDelete={() => deleteRecord(bookmarks.actions, item)}
          />
        );
      }
      if ('kind' in item) {
        return (
          <DeletableCard
            title={item.label}
            detail={`${calcSummary(calculators, item)}\n${savedOn(item.updatedAt)}`}
            onPress={() =>
              navigation.navigate(
                item.kind === 'pay' ? 'PayCalculator' : 'VatSimulator',
                {recordId: item.id},
              )
            }
            onDelete={() => deleteRecord(calcRecords.actions, item)}
          />
        );
      }
      const {dongCode, label} = item;
      return (
        <DeletableCard
          title={label}
          detail={savedOn(item.createdAt)}
          onPress={() => navigation.navigate('Report', {dongCode, label})}
          onDelete={() => deleteRecord(savedRegions.actions, item)}
        />
      );
    },
    [t, calculators, navigation, deleteRecord],
  );
}

import type {TipCard} from '@sba/core';
import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ContentList} from '../components/ContentList';
import {ListCard} from '../components/ListCard';
import {StateMessage} from '../components/StateMessage';
import {useLargeText} from '../components/theme';
import {TipPicture} from '../components/TipPicture';
import type {ScreenProps} from '../models/Routes';
import {useResource} from '../redux/useResource';

export function TipsScreen({navigation}: ScreenProps<'Tips'>): ReactElement {
  const {t} = useTranslation('content');
  const tips = useResource('tips');
  const thumbnailSize = useLargeText() ? 48 : 72;
  const online = !tips.failure && !tips.loading;
  const renderRow = useCallback(
    (item: TipCard) => (
      <ListCard
        title={item.title}
        detail={t('tips.cardCount', {count: item.cards.length})}
        leading={
          <TipPicture
            url={item.thumbnailUrl}
            size={thumbnailSize}
            online={online}
          />
        }
        onPress={() => navigation.navigate('CardViewer', {tipId: item.id})}
      />
    ),
    [navigation, online, t, thumbnailSize],
  );
  return (
    <ContentList
      source={tips}
      renderRow={renderRow}
      empty={
        <StateMessage
          icon="lightbulb-on-outline"
          title={t('tips.empty')}
          hint={t('tips.emptyHint')}
        />
      }
    />
  );
}

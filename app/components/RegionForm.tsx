import {regionPath, type Region} from '@sba/core';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Place} from '../models/Place';
import {useResource} from '../redux/useResource';
import {ActionButton} from './ActionButton';
import {Dropdown} from './Dropdown';

const LEVELS = [
  {name: 'province', icon: 'map-outline'},
  {name: 'district', icon: 'city-variant-outline'},
  {name: 'dong', icon: 'map-marker-outline'},
] as const;

interface LevelProps {
  level: (typeof LEVELS)[number];
  /** Empty for the provinces; null until the level above is chosen. */
  parentCode: string | null;
  value: Region | undefined;
  onChange: (region: Region) => void;
}

function RegionLevel({level, parentCode, ...choice}: LevelProps): ReactElement {
  const {t} = useTranslation(['market', 'common']);
  const {data, failed, loading, reload} = useResource('regions', parentCode);
  return (
    <>
      <Dropdown
        {...choice}
        label={t(`picker.${level.name}`)}
        icon={level.icon}
        options={data ?? []}
        loading={!data && loading}
        error={failed ? t('common:loadFailed') : undefined}
        hint={data?.length === 0 ? t('picker.noneListed') : undefined}
      />
      {failed && (
        <ActionButton
          kind="secondary"
          icon="refresh"
          label={t('common:retry')}
          onPress={reload}
        />
      )}
    </>
  );
}

interface Props {
  submitLabel: string;
  onSubmit: (place: Place) => void;
}

/** Province, district and dong; a change clears the levels below it. */
export const RegionForm = memo(
  ({submitLabel, onSubmit}: Props): ReactElement => {
    const [chosen, setChosen] = useState<Region[]>([]);
    const dong = chosen[LEVELS.length - 1];
    return (
      <>
        {LEVELS.map((level, depth) => (
          <RegionLevel
            key={level.name}
            level={level}
            parentCode={depth === 0 ? '' : (chosen[depth - 1]?.code ?? null)}
            value={chosen[depth]}
            onChange={region => {
              if (region.code !== chosen[depth]?.code) {
                setChosen([...chosen.slice(0, depth), region]);
              }
            }}
          />
        ))}
        <ActionButton
          label={submitLabel}
          disabled={!dong}
          onPress={() =>
            dong &&
            onSubmit({
              dongCode: dong.code,
              label: regionPath(chosen.map(region => region.name)),
            })
          }
        />
      </>
    );
  },
);

import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { updateHostel } from '../../api/account';
import {
  Button,
  ChoiceRow,
  EmptyState,
  ErrorNotice,
  Group,
  SearchField,
  Sheet,
} from '../../components/ui';
import { joinFacts } from '../../domain/text';
import {
  createDateFormatters,
  getDeviceTimeZone,
  translateError,
  useTranslation,
} from '../../locales';
import { getServerTime } from '../../stores/clock';
import { setHostel } from '../../stores/sessionStore';
import { formatUtcOffset, getTimeZoneCity, searchTimeZones, type TimeZoneMatch } from './timeZones';

type Props = { timeZone: string; onClose: () => void };

export function TimeZoneSheet({ timeZone, onClose }: Props) {
  const { t, language } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedZone, setSelectedZone] = useState(timeZone);
  const [now] = useState(getServerTime);
  const save = useMutation({ mutationFn: updateHostel, onSuccess: setHostel });

  const suggestedZones = [...new Set([timeZone, getDeviceTimeZone(), selectedZone])];
  const matches: TimeZoneMatch[] = query.trim()
    ? searchTimeZones(language, query)
    : suggestedZones.map((zone) => ({ timeZone: zone }));

  return (
    <Sheet
      isFullHeight
      title={t('settings.timeZone.title')}
      subtitle={t('settings.timeZone.hint')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={save.error && translateError(t, save.error)} />
          <Button
            label={t('settings.timeZone.submit', { city: getTimeZoneCity(language, selectedZone) })}
            isLoading={save.isPending}
            onPress={() => save.mutate({ timeZone: selectedZone }, { onSuccess: onClose })}
          />
        </>
      }
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('settings.timeZone.search')}
      />
      <Group>
        {matches.map(({ timeZone: zone, matchedName }) => {
          const { formatTime } = createDateFormatters(language, zone);
          return (
            <ChoiceRow
              key={zone}
              title={getTimeZoneCity(language, zone)}
              subtitle={joinFacts(formatUtcOffset(zone, now), matchedName)}
              value={formatTime(now)}
              isChecked={zone === selectedZone}
              onPress={() => setSelectedZone(zone)}
            />
          );
        })}
      </Group>
      {matches.length === 0 && (
        <EmptyState
          icon="search"
          title={t('settings.timeZone.noMatch')}
          message={t('settings.timeZone.noMatchHint')}
        />
      )}
    </Sheet>
  );
}

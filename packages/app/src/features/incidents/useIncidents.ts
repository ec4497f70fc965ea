import type { Incident } from '@wildland/core/model/incident';
import type { Member } from '@wildland/core/model/member';
import { useMemo } from 'react';
import * as v from 'valibot';
import { getMapPartition, incidentCollection, memberCollection } from '../../data/collections';
import { defineSetting } from '../../data/SettingsStore';
import { useDocuments } from '../../runtime/useDocuments';
import { useSetting, useSettingValue } from '../../runtime/useSetting';
import { navigateToMap } from '../../ui/navigation';

const NO_MEMBERS: Member[] = [];

/** The incident whose map is open; null for the personal map. */
export const currentIncidentIdSetting = defineSetting(
  'currentIncidentId',
  v.nullable(v.string()),
  null,
);

/** Latest start date first; undefined while loading. */
export function useIncidents(): Incident[] | undefined {
  const incidents = useDocuments(incidentCollection);
  return useMemo(
    () =>
      incidents
        ?.filter((incident) => !incident.deleted)
        .sort((a, b) => b.startDate.localeCompare(a.startDate) || a.name.localeCompare(b.name)),
    [incidents],
  );
}

/** Null when the device has no such incident; undefined while loading. */
export function useIncident(incidentId: string | null): Incident | null | undefined {
  const incidents = useIncidents();
  return incidents && (incidents.find(({ id }) => id === incidentId) ?? null);
}

/** Null for the personal map; undefined while loading. */
export function useCurrentIncident(): Incident | null | undefined {
  const incidentId = useSettingValue(currentIncidentIdSetting);
  return useIncident(incidentId);
}

export function useMembers(incidentId: string | null): Member[] {
  return useDocuments(memberCollection, getMapPartition(incidentId)) ?? NO_MEMBERS;
}

/** Returns a function that shows an incident's map, or the personal map for null. */
export function useOpenMap(): (incidentId: string | null) => void {
  const [, setIncidentId] = useSetting(currentIncidentIdSetting);
  return (incidentId) => {
    setIncidentId(incidentId);
    navigateToMap();
  };
}

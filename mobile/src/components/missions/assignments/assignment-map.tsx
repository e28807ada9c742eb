import { circleOutline, type Mission } from '@bringsel/core';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Team } from '../../../lib/missions/deployment';
import { size, space } from '../../../theme';
import { MapView } from '../../map';
import { Touchable } from '../../ui';
import { missionSurroundings, useAssignmentOverlays } from '../mission-ground';

const AROUND_TRAIL_START_M = 200;

/** A picture of the area or of the trail's start, which opens the live map on it. */
export function AssignmentMap({ mission, team }: { mission: Mission; team: Team }) {
  const { t } = useTranslation();
  const overlays = useAssignmentOverlays(
    useMemo(() => [{ ...team, name: '' }], [team]),
    { selectedId: team.id },
  );
  const { fit, markers } = missionSurroundings(mission, [team]);
  if (!fit) return null;
  const trailStart = mission.lastKnownPoint && circleOutline(mission.lastKnownPoint, AROUND_TRAIL_START_M);
  return (
    <View style={styles.map}>
      <MapView
        label={team.name}
        interactive={false}
        fit={team.areaPolygon ?? trailStart ?? fit}
        overlays={overlays}
        markers={markers}
      />
      {mission.status !== 'closed' && (
        <Touchable
          filled
          aria-label={t('places.enlarge', { title: team.name })}
          style={StyleSheet.absoluteFill}
          onPress={() => router.push(`/missions/${mission.id}/map?team=${team.id}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: size.hero + space.xxl } });

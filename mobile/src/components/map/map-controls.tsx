import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { size, space } from '../../theme';
import { Column, IconButton } from '../ui';
import type { MapOverlay } from './types';
import type { CameraControl } from './use-camera';
import { useMyPosition } from './use-my-position';

const BUTTON_PITCH = size.control + space.sm;

type Props = {
  camera: CameraControl;
  /** The height that no panel covers. */
  room: number;
  /** How far they reach up beside a search bar that is narrower than the map. */
  lift: number;
  onLayers(): void;
  onPosition(overlay: MapOverlay | null): void;
};

export function MapControls({ camera, room, lift, onLayers, onPosition }: Props) {
  const { t } = useTranslation();
  const bearing = useStore(camera.store, ({ live }) => Math.round(live.bearing));
  const { overlay, watching, locate } = useMyPosition(camera);
  useEffect(() => onPosition(overlay), [onPosition, overlay]);
  return (
    <Column
      gap="sm"
      style={[styles.controls, room < 3 * BUTTON_PITCH && styles.abreast, { marginTop: -lift }]}
    >
      <IconButton kind="floating" icon={Layers} label={t('maps.layers')} onPress={onLayers} />
      <IconButton
        kind="floating"
        icon={LocateFixed}
        tone={watching ? 'accent' : 'ink'}
        label={t('maps.myPosition')}
        onPress={locate}
      />
      {(bearing !== 0 || room > 4 * BUTTON_PITCH) && (
        <View style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
          <IconButton
            kind="floating"
            icon={Navigation2}
            tone={bearing === 0 ? 'ink' : 'signal'}
            label={t('maps.northUp')}
            onPress={() => camera.changeByUser({ bearing: 0 })}
          />
        </View>
      )}
      {room + lift > 9 * BUTTON_PITCH && (
        <>
          <IconButton kind="floating" icon={Plus} label={t('maps.zoomIn')} onPress={() => camera.zoomBy(1)} />
          <IconButton
            kind="floating"
            icon={Minus}
            label={t('maps.zoomOut')}
            onPress={() => camera.zoomBy(-1)}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { pointerEvents: 'box-none' },
  abreast: { flexDirection: 'row-reverse' },
});

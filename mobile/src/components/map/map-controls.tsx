import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { size, space } from '../../theme';
import { Column, IconButton } from '../ui';
import { LayersSheet, type SourceChoice } from './layers-sheet';
import type { MapOverlay } from './types';
import type { CameraControl } from './use-camera';
import { useMyPosition } from './use-my-position';

const BUTTON_PITCH = size.control + space.sm;

type Props = SourceChoice & {
  camera: CameraControl;
  /** The height that no panel covers. */
  room: number;
  onPosition(overlay: MapOverlay | null): void;
};

export function MapControls({ camera, room, onPosition, ...choice }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const bearing = useStore(camera.store, ({ live }) => Math.round(live.bearing));
  const { overlay, watching, locate } = useMyPosition(camera);
  useEffect(() => onPosition(overlay), [onPosition, overlay]);
  const zoomBy = (levels: number) => camera.changeByUser({ zoom: camera.current().zoom + levels });
  return (
    <Column gap="sm" style={styles.controls}>
      <IconButton kind="floating" icon={Layers} label={t('maps.layers')} onPress={() => setChoosing(true)} />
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
      {room > 9 * BUTTON_PITCH && (
        <>
          <IconButton kind="floating" icon={Plus} label={t('maps.zoomIn')} onPress={() => zoomBy(1)} />
          <IconButton kind="floating" icon={Minus} label={t('maps.zoomOut')} onPress={() => zoomBy(-1)} />
        </>
      )}
      {choosing && <LayersSheet {...choice} onLeave={camera.remember} onClose={() => setChoosing(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { pointerEvents: 'box-none' } });

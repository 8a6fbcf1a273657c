import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTripLines } from '../../hooks/useTripLines';
import { layout } from '../../styles/layout';
import { formatOrderTitle } from '../../utils/orderText';
import { Map } from '../map/Map';

/** Both stops, and the route between them once it has loaded. */
export function OrderMap({ order, padding, style }) {
  const { t } = useTranslation();
  const lines = useTripLines(order);
  const markers = ['pickup', 'dropoff'].map((kind) => {
    const { lat, lng } = order[kind];
    return { id: kind, kind, lat, lng };
  });
  const fitPoints = [...markers, ...(lines?.[0].points ?? [])];

  return (
    <View
      accessible
      role="img"
      aria-label={t('order.mapLabel', { route: formatOrderTitle(order) })}
      style={style}
    >
      <Map
        camera={{ fitPoints }}
        padding={padding}
        markers={markers}
        lines={lines}
        isInteractive={false}
        style={layout.fill}
      />
    </View>
  );
}

import { memo, useEffect, useRef, useState } from 'react';
import GoogleMapView, { Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { googleMapStyle, lineStrokes, mapColors, markerImages } from '../styles/mapTheme';

const AUSTRALIA_CAMERA = { center: { lat: -28, lng: 134 }, zoom: 3, heading: 0 };
const CAMERA_ANIMATION_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function toGoogleCamera({ center, zoom, heading }) {
  return { center: toLatLng(center), zoom, heading, pitch: 0 };
}

const Line = memo(function Line({ kind, points }) {
  const coordinates = points.map(toLatLng);
  return lineStrokes[kind].map(({ color, width, zIndex }) => (
    <Polyline
      key={zIndex}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
      lineCap="round"
      lineJoin="round"
    />
  ));
});

function MapView({ camera, padding, markers, lines, isInteractive, onUserPan, style }) {
  const mapRef = useRef(null);
  const hasCameraRef = useRef(false);
  const [initialCamera] = useState(() => toGoogleCamera(camera ?? AUSTRALIA_CAMERA));
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady || !camera) return;
    if (hasCameraRef.current && !isMotionReduced) {
      mapRef.current.animateCamera(toGoogleCamera(camera), { duration: CAMERA_ANIMATION_MS });
    } else {
      mapRef.current.setCamera(toGoogleCamera(camera));
    }
    hasCameraRef.current = true;
  }, [camera, isMotionReduced, isReady]);

  return (
    <GoogleMapView
      ref={mapRef}
      style={style}
      provider={PROVIDER_GOOGLE}
      customMapStyle={googleMapStyle}
      initialCamera={initialCamera}
      // On Android, padding is applied to the native map, which exists only after onMapReady.
      mapPadding={isReady ? padding : undefined}
      loadingEnabled
      loadingBackgroundColor={mapColors.land}
      loadingIndicatorColor={mapColors.label}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(region, { isGesture }) => isGesture && onUserPan?.()}
    >
      {lines.map(({ id, kind, points }) => (
        <Line key={id} kind={kind} points={points} />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          image={markerImages[marker.kind]}
          anchor={CENTER_ANCHOR}
          flat={marker.kind === 'driver'}
          rotation={marker.heading ?? 0}
          zIndex={marker.kind === 'driver' ? 2 : 1}
          tracksViewChanges={false}
        />
      ))}
    </GoogleMapView>
  );
}

export const map = { MapView };

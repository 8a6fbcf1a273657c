import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { AdaptersContext } from '../../context/AdaptersContext';
import { i18n } from '../../locales/i18n';
import { queryKeys } from '../../services/storage/queryKeys';
import { Map } from './Map';

const CENTER = { lat: -37.67, lng: 144.85 };
const ATTRIBUTION = /OpenStreetMap contributors/;

/** Returns the mock adapter component, whose calls hold the props that it received. */
function renderMap(props, driver = { mapConsentShown: true }) {
  const MapView = jest.fn(() => null);
  const queryClient = new QueryClient({
    defaultOptions: { queries: { enabled: false, gcTime: Infinity } },
  });
  queryClient.setQueryData(queryKeys.driver, driver);
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <AdaptersContext value={{ map: { MapView } }}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </AdaptersContext>
    </QueryClientProvider>
  );
  render(<Map {...props} />, { wrapper });
  return MapView;
}

test.each([{ mapConsentShown: false }, null])('renders no map for driver %j', (driver) => {
  expect(renderMap({}, driver)).not.toHaveBeenCalled();
});

test('credits OpenStreetMap when a route is drawn', () => {
  renderMap({ lines: [{ id: 'route', kind: 'route', points: [CENTER] }] });

  expect(screen.getByText(ATTRIBUTION)).toBeOnTheScreen();
});

test('shows no credit without a route', () => {
  renderMap();

  expect(screen.queryByText(ATTRIBUTION)).toBeNull();
});

test('converts fitPoints to a camera once the map has a size', () => {
  const MapView = renderMap({ camera: { fitPoints: [CENTER] } });

  fireEvent(screen.getByTestId('map-container'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });

  expect(MapView.mock.lastCall[0].camera.center.lat).toBeCloseTo(CENTER.lat);
});

test('keeps the camera identity when a render repeats its values', () => {
  const MapView = renderMap({ camera: { center: CENTER, zoom: 14 } });

  screen.rerender(<Map camera={{ center: { ...CENTER }, zoom: 14 }} />);

  expect(MapView.mock.lastCall[0].camera).toBe(MapView.mock.calls[0][0].camera);
});

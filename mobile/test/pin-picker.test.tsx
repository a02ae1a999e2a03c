import { render, screen } from '@testing-library/react-native';
import { AppMap } from '../src/components/map/AppMap';
import { PinPicker } from '../src/components/map/PinPicker';
import { WindowMetricsProvider } from '../src/components/ui';
import '../src/i18n';

jest.mock('../src/components/map/AppMap', () => ({ AppMap: jest.fn() }));

const BERGEN = { lat: 60.39, lon: 5.32 };
const OSLO = { lat: 59.91, lon: 10.75 };

const createPicker = (start) => <PinPicker label="Map" start={start} onChange={jest.fn()} />;

const getCamera = () => AppMap.mock.lastCall[0].camera;

beforeEach(() => {
  render(createPicker(BERGEN), { wrapper: WindowMetricsProvider });
});

test('GPS drift in `start` does not move the camera', () => {
  const initialCamera = getCamera();

  screen.rerender(createPicker({ ...BERGEN, lat: BERGEN.lat + 0.0002 }));

  expect(getCamera()).toBe(initialCamera);
});

test('the camera follows `start` to another town', () => {
  screen.rerender(createPicker(OSLO));

  expect(getCamera().centre).toEqual(OSLO);
});

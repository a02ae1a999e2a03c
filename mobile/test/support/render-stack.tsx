import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from './render-screen';

const Stack = createNativeStackNavigator();

/** `renderScreen` for a flow of several `screens`, keyed by route name. The first one is the initial route. */
export function renderStack(screens) {
  renderScreen(() => (
    <Stack.Navigator>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  ));
}

export async function pressControl(label: string | RegExp) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(control));
}

export async function fillField(label: string, value: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, value));
}

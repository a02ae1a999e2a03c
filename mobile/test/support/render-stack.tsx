import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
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

export const pressControl = async (label) => fireEvent.press(await screen.findByLabelText(label));

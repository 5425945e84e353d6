import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { openLink } from './deepLinks';
import { MainTabs } from './MainTabs';
import { STACK_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

export function MainStack({ pendingLink }) {
  const navigation = useNavigation();
  const { url, clearUrl } = pendingLink;

  useEffect(() => {
    if (url) {
      clearUrl();
      openLink(navigation, url);
    }
  }, [navigation, url, clearUrl]);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {STACK_ROUTES.map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}

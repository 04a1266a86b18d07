import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { Fragment, type PropsWithChildren, type ReactElement } from 'react';

function TestStackNavigator({ children }: PropsWithChildren): ReactElement {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });

  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]?.render()}</Fragment>
      ))}
    </NavigationContent>
  );
}

/** The app's stack router without the card animations, whose timers would outlive a test. */
export const TestStack = createNavigatorFactory(TestStackNavigator)();

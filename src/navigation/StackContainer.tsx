import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { LoadingPage } from '../components/Page/LoadingPage';
import { usePalette } from '../hooks/usePalette';
import { environment } from '../services/environment';

export type StackLinks<Params extends ParamListBase> = Omit<
  LinkingOptions<Params>,
  'prefixes'
>;

/** Shared by the three stacks. Screens draw their own headers. */
export const STACK_DEFAULTS = {
  screenOptions: { headerShown: false },
};

const PAGE_TITLE = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Overshoulder` : 'Overshoulder',
};

let launchHandled = false;

/** The link that launched the app counts once, not again for each stack. */
function launchLink() {
  const link = launchHandled ? null : Linking.getInitialURL();
  launchHandled = true;
  return link;
}

/** Android can close the app and keep its process, and then launch it with another link. */
export function forgetLaunch() {
  launchHandled = false;
}

interface Props<Params extends ParamListBase> {
  links: StackLinks<Params>;
  initialState?: InitialState;
  children: ReactNode;
}

export function StackContainer<Params extends ParamListBase>({
  links,
  initialState,
  children,
}: Props<Params>) {
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const linking = useMemo(
    () => ({
      ...links,
      prefixes: [environment().appUrl, 'overshoulder://'],
      getInitialURL: launchLink,
    }),
    [links],
  );
  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      theme={theme}
      documentTitle={PAGE_TITLE}
      fallback={<LoadingPage />}
    >
      {children}
    </NavigationContainer>
  );
}

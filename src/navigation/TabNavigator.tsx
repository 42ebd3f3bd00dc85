import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { TabBar, type TabLook } from '../components/TabBar/TabBar';
import { useLayout } from '../hooks/useLayout';
import { styles } from './TabNavigator.styles';

type Options = TabLook & { title: string };
type NoEvents = Record<string, never>;
type State = TabNavigationState<ParamListBase>;
type Props = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  State,
  Options,
  NoEvents,
  unknown
>;

/** Tabs with our own bar. A tab is built on its first visit and then keeps its place. */
function TabNavigator(props: Props) {
  const { state, navigation, descriptors, NavigationContent } =
    useNavigationBuilder<
      State,
      TabRouterOptions,
      TabActionHelpers<ParamListBase>,
      Options,
      NoEvents
    >(TabRouter, { ...props, backBehavior: 'fullHistory' });
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  // The bar already clears the home indicator.
  const aboveBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  const current = state.routes[state.index];
  const visited = useRef(new Set<string>()).current.add(current.key);

  return (
    <NavigationContent>
      <View style={[styles.fill, wide && styles.withRail]}>
        <SafeAreaInsetsContext value={wide ? insets : aboveBar}>
          {state.routes
            .filter(({ key }) => visited.has(key))
            .map(({ key }) => (
              <View
                key={key}
                style={key === current.key ? styles.fill : styles.hidden}
              >
                {descriptors[key].render()}
              </View>
            ))}
        </SafeAreaInsetsContext>
        <TabBar
          rail={wide}
          selected={current.name}
          tabs={state.routes.map(({ key, name }) => ({
            ...descriptors[key].options,
            name,
          }))}
          onSelect={name =>
            navigation.dispatch({
              ...TabActions.jumpTo(name),
              target: state.key,
            })
          }
        />
      </View>
    </NavigationContent>
  );
}

export function createTabNavigator<
  Params extends ParamListBase,
>(): TypedNavigator<
  {
    ParamList: Params;
    NavigatorID: undefined;
    State: TabNavigationState<Params>;
    ScreenOptions: Options;
    EventMap: NoEvents;
    NavigationList: { [Name in keyof Params]: NavigationProp<Params, Name> };
    Navigator: typeof TabNavigator;
  },
  undefined
> {
  return createNavigatorFactory(TabNavigator)();
}

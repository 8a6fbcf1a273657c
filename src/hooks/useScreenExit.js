import { StackActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Closes or replaces the calling screen after a request. `goBack` and `replace` act on the top
 * screen, which by then can be another: the driver may have left, or accepted an offer.
 */
export function useScreenExit() {
  const navigation = useNavigation();
  const { key } = useRoute();

  function dispatchIfInStack(action) {
    const stack = navigation.getState();
    if (!stack.routes.some((route) => route.key === key)) return;
    navigation.dispatch({ ...action, source: key, target: stack.key });
  }

  return {
    closeScreen: () => dispatchIfInStack(StackActions.pop()),
    replaceScreen: (routeName, params) =>
      dispatchIfInStack(StackActions.replace(routeName, params)),
  };
}

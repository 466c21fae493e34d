import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns a function that removes the calling screen from the stack, if it is still there. After a
 * slow request, `goBack` would instead remove whichever screen the user has moved to.
 */
export function useCloseScreen() {
  const navigation = useNavigation();
  const { key } = useRoute();
  return function closeScreen() {
    const state = navigation.getState();
    if (state?.routes.some((route) => route.key === key))
      navigation.dispatch({ ...CommonActions.goBack(), source: key, target: state.key });
  };
}

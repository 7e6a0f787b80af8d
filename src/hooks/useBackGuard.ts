import { useNavigation, usePreventRemove } from "@react-navigation/native";

/** Dispatched by the back arrow, the Android back button and the iOS swipe. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Blocks back navigation while `isEnabled`. `replace` and `popTo` still work. */
export function useBackGuard(isEnabled: boolean, onBlocked?: () => void): void {
  const navigation = useNavigation();

  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBlocked?.();
    } else {
      navigation.dispatch(action);
    }
  });
}

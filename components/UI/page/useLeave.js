import { router, useNavigation } from "expo-router";

// Goes back. A page that was opened by its address has only the tabs under it, so it gives way to
// its `parent` instead.
export const useLeave = (parent) => {
  const navigation = useNavigation();
  return () => (parent && navigation.getState().index < 2 ? router.replace(parent) : router.back());
};

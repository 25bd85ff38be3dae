import { useNavigation } from '@react-navigation/native';

import { useServices } from '../context/ServicesContext';

/** Returns a function that confirms a finished request and goes back, unless the user has left the screen meanwhile. */
export function useCloseScreen(): (confirmation: string) => void {
  const navigation = useNavigation();
  const { snackbar } = useServices();

  return (confirmation) => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    snackbar.show(confirmation);
  };
}

import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** What Android's Back and iOS's swipe from the edge ask of the navigator. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** While there is a `replacement`, the phone's own ways back do that instead. */
export function useSystemBack(replacement: (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!replacement) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      if (!BACK_ACTIONS.includes(event.data.action.type)) return;
      event.preventDefault();
      replacement();
    });
  }, [navigation, replacement]);
}

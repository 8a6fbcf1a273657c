import { useNavigation } from '@react-navigation/native';

import { resolvePermission } from '../services/permissions';

/** Returns a function that applies the `fix` of a dispatch readiness check. */
export function useReadinessFix() {
  const { navigate } = useNavigation();
  return ({ name, fix }) =>
    fix === 'updateLicence' ? navigate('Licence') : resolvePermission(name);
}

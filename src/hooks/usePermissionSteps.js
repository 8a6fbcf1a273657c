import { useState } from 'react';

import { PERMISSION_NAMES, requestPermission } from '../services/permissions';
import { usePermissions } from './usePermissions';

/**
 * The first launch's prompts, in order. Each step is `{ name, state }`, where `state` is
 * `granted`, `off` or `pending`. `currentName` is the first pending one, or undefined.
 */
export function usePermissionSteps() {
  const permissions = usePermissions();
  const [answeredNames, setAnsweredNames] = useState([]);

  function getStepState(name) {
    if (permissions[name] === 'granted') return 'granted';
    // Both platforms offer the background permission only on top of the foreground one.
    if (name === 'backgroundLocation' && getStepState('location') === 'off') return 'off';
    // `denied` does not end a step: Android reports it for notifications before the first prompt.
    return permissions.hasPrompted || answeredNames.includes(name) ? 'off' : 'pending';
  }

  const steps = PERMISSION_NAMES.map((name) => ({ name, state: getStepState(name) }));
  const currentName = steps.find(({ state }) => state === 'pending')?.name;

  function skipStep() {
    setAnsweredNames((names) => [...names, currentName]);
  }

  function requestStep() {
    return requestPermission(currentName).finally(skipStep);
  }

  return { steps, currentName, requestStep, skipStep };
}

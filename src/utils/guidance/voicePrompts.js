// Maneuvers can be closer together than the distance between two fixes.
const MAX_PASSED_MANEUVER_METERS = 50;
// Later than this, the distance that an advance prompt states is wrong.
const MAX_OVERDUE_METERS = 100;

function isStillAccurate(route, prompt, offsetMeters) {
  if (prompt.isFinal) {
    const passedMeters = offsetMeters - route.maneuverOffsetsMeters[prompt.maneuverIndex];
    return passedMeters <= MAX_PASSED_MANEUVER_METERS;
  }
  return offsetMeters - prompt.triggerMeters <= MAX_OVERDUE_METERS;
}

/**
 * Returns the prompts to speak at `offsetMeters`, at most one per maneuver, and the
 * `nextPromptIndex` for the following call. Earlier prompts are never returned again.
 */
export function collectDuePrompts(route, nextPromptIndex, offsetMeters) {
  let endIndex = nextPromptIndex;
  while (route.prompts[endIndex]?.triggerMeters <= offsetMeters) endIndex += 1;

  const prompts = route.prompts
    .slice(nextPromptIndex, endIndex)
    .filter((prompt, index, due) => due[index + 1]?.maneuverIndex !== prompt.maneuverIndex)
    .filter((prompt) => isStillAccurate(route, prompt, offsetMeters));
  return { prompts, nextPromptIndex: endIndex };
}
